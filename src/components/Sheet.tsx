import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, radii, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  onDismiss: () => void;
}

/**
 * Open for as long as it is mounted. `children` render one pass after their owner, so a text
 * field inside it must be uncontrolled.
 */
export function Sheet({ title, footer, onDismiss, children }: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay onDismiss={onDismiss} style={[styles.overlay, { paddingTop: top + spacing.xl }]}>
      <Card
        role="dialog"
        aria-label={title}
        style={[styles.sheet, { paddingBottom: Math.max(bottom, spacing.lg) }]}
      >
        <View style={styles.header}>
          <AppText variant="header" role="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            label={t('common.close')}
            color="textSecondary"
            onPress={onDismiss}
          />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    paddingHorizontal: 20,
    borderBottomWidth: 0,
    borderRadius: radii.hero,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
    marginBottom: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md },
  footer: { gap: spacing.sm, paddingTop: spacing.lg },
});
