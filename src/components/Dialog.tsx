import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Overlay } from './Overlay';

export interface DialogProps {
  title: string;
  message: string;
  /** Shown above the title. */
  emblem?: ReactNode;
  confirmLabel?: string;
  /** Without it the dialog only informs, and its single button dismisses it. */
  onConfirm?: () => void;
  cancelLabel?: string;
  onDismiss: () => void;
  isDestructive?: boolean;
  /** Shows a spinner on the confirm button and prevents dismissal. */
  isBusy?: boolean;
}

/** Open for as long as it is mounted. `children` go between the message and the buttons. */
export function Dialog({
  title,
  message,
  emblem,
  confirmLabel,
  onConfirm,
  cancelLabel,
  onDismiss,
  isDestructive = false,
  isBusy = false,
  children,
}: PropsWithChildren<DialogProps>) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const dismissUnlessBusy = () => {
    if (!isBusy) onDismiss();
  };
  return (
    <Overlay
      onDismiss={dismissUnlessBusy}
      style={[styles.overlay, { paddingVertical: Math.max(top, bottom, spacing.lg) }]}
    >
      <Card role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          {emblem && <View style={styles.emblem}>{emblem}</View>}
          <AppText variant="header" role="heading" align="center">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
          {children}
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            testID="dialog-confirm"
            label={confirmLabel ?? t('common.ok')}
            variant={isDestructive ? 'danger' : 'filled'}
            isBusy={isBusy}
            maxScale={1.5}
            onPress={onConfirm ?? onDismiss}
          />
          {onConfirm && (
            <Button
              testID="dialog-cancel"
              label={cancelLabel ?? t('common.cancel')}
              disabled={isBusy}
              maxScale={1.5}
              onPress={onDismiss}
            />
          )}
        </View>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center', paddingHorizontal: spacing.xl },
  dialog: { width: '100%', maxWidth: 360, flexShrink: 1, padding: 20, borderRadius: radii.dialog },
  content: { gap: spacing.sm, paddingTop: spacing.xs },
  emblem: { alignItems: 'center', marginBottom: spacing.sm },
  buttons: { gap: spacing.sm, marginTop: 20 },
});
