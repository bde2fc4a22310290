import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { BarChart, useBarCount } from '../../components/charts/BarChart';
import type { DayKey } from '../../domain/dates';
import { getPeriodPage, getRepresentativeDay, type PeriodRange } from '../../domain/periodPages';
import { getPeriodKey, type Period } from '../../domain/periods';
import type { Workout } from '../../domain/schemas';
import { spacing } from '../../theme/metrics';
import { type Metric, MetricSwitch } from './MetricSwitch';
import { usePeriodTexts } from './usePeriodTexts';

interface PeriodCardProps {
  workouts: readonly Workout[];
  period: Period;
  selectedDay: DayKey;
  today: DayKey;
  onSelectDay: (day: DayKey) => void;
}

export function PeriodCard({ workouts, period, selectedDay, today, onSelectDay }: PeriodCardProps) {
  const { t } = useTranslation();
  const [metric, setMetric] = useState<Metric>('rounds');
  const pageSize = useBarCount();
  const getTexts = usePeriodTexts(period, metric);
  const { summaries, previousRange, nextRange } = useMemo(
    () => getPeriodPage(workouts, { period, day: selectedDay, today, pageSize }),
    [workouts, period, selectedDay, today, pageSize],
  );
  const bars = summaries.map((summary) => ({
    ...getTexts(summary),
    key: summary.key,
    value: summary.workouts.length > 0 ? summary[metric] : null,
  }));
  const selectedKey = getPeriodKey(selectedDay, period);
  const selectedBar = bars.find((bar) => bar.key === selectedKey);
  const selectRange = (range: PeriodRange | null) => {
    if (range) onSelectDay(getRepresentativeDay(workouts, { period, today }, range));
  };

  return (
    <Card testID="stats-period" style={styles.card}>
      <View style={styles.header}>
        <AppText
          variant="overline"
          role="heading"
          color="accentText"
          maxScale={1.5}
          style={styles.title}
        >
          {selectedBar?.title}
        </AppText>
        <IconButton
          icon="chevron-back"
          label={t('stats.earlier')}
          disabled={previousRange === null}
          onPress={() => selectRange(previousRange)}
        />
        <IconButton
          icon="chevron-forward"
          label={t('stats.later')}
          disabled={nextRange === null}
          onPress={() => selectRange(nextRange)}
        />
      </View>
      <View
        accessible
        aria-live="polite"
        aria-label={selectedBar?.description}
        testID="stats-figures"
      >
        <View style={styles.figure}>
          <AppText variant="display" size={32}>
            {selectedBar?.valueText}
          </AppText>
          <AppText color="textSecondary">{selectedBar?.unit}</AppText>
        </View>
        <AppText variant="caption" color="textSecondary">
          {selectedBar?.details}
        </AppText>
      </View>
      <BarChart
        bars={bars}
        selectedKey={selectedKey}
        onSelect={(key) => selectRange({ firstKey: key, lastKey: key })}
      />
      <MetricSwitch value={metric} onChange={setMetric} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  title: { flex: 1 },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
