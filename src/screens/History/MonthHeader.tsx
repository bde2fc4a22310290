import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useFormatters } from '../../context/LanguageContext';
import type { PeriodSummary } from '../../domain/statistics';
import { useTotalsLabel } from '../../hooks/useTotalsLabel';
import { spacing } from '../../theme/metrics';

export function MonthHeader({ month }: { month: PeriodSummary }) {
  const { formatDay } = useFormatters();
  const getTotalsLabel = useTotalsLabel();
  return (
    <View accessible role="heading" style={styles.header}>
      <AppText variant="overline" color="accentText">
        {formatDay(month.key, 'monthYear')}
      </AppText>
      <AppText variant="caption" color="textSecondary" style={styles.totals}>
        {getTotalsLabel(month.workouts.length, month.rounds)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: 10,
  },
  totals: { flexShrink: 1 },
});
