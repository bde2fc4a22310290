import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { StartButton } from '../../components/StartButton';
import { PlaceholderChart } from '../../components/charts/PlaceholderChart';
import { spacing } from '../../theme/metrics';

export function EmptyStats() {
  const { t } = useTranslation();
  return (
    <>
      <Card style={styles.card}>
        <PlaceholderChart description={t('stats.empty.chart')} />
        <AppText variant="header" role="heading" align="center">
          {t('stats.empty.title')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('stats.empty.hint')}
        </AppText>
      </Card>
      <StartButton />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.xl },
});
