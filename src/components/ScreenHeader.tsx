import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The header of a pushed screen: Back, a centred title and an optional IconButton. */
export function ScreenHeader({ title, action }: { title: string; action?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {navigation.canGoBack() && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <AppText variant="header" role="heading" align="center" maxScale={1.3} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

/** The header of a tab. */
export function TabHeader({ title }: { title: string }) {
  return (
    <AppText variant="title" role="heading" style={styles.tabTitle}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.md,
  },
  side: { width: MIN_TARGET_SIZE },
  title: { flex: 1 },
  tabTitle: { paddingTop: spacing.sm, paddingBottom: spacing.sm },
});
