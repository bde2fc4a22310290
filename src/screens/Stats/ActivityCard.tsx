import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Chip } from '../../components/Chip';
import { Heatmap } from '../../components/charts/Heatmap';
import { ACTIVITY_WEEK_COUNT, summarizeActivity } from '../../domain/activity';
import type { DayKey } from '../../domain/dates';
import type { Workout } from '../../domain/schemas';
import { useTotalsLabel } from '../../hooks/useTotalsLabel';
import { spacing } from '../../theme/metrics';

interface ActivityCardProps {
  workouts: readonly Workout[];
  today: DayKey;
}

export const ActivityCard = memo(function ActivityCard({ workouts, today }: ActivityCardProps) {
  const { t } = useTranslation();
  const getTotalsLabel = useTotalsLabel();
  const { days, activeDayCount, workoutCount, rounds } = useMemo(
    () => summarizeActivity(workouts, today),
    [workouts, today],
  );
  const activeDays = t('stats.activity.activeDays', { count: activeDayCount });
  return (
    <Card>
      <CardHeader title={t('stats.activity.title', { weeks: ACTIVITY_WEEK_COUNT })}>
        <Chip icon="flame" tone={activeDayCount > 0 ? 'accent' : 'neutral'} label={activeDays} />
      </CardHeader>
      <AppText variant="caption" color="textSecondary" style={styles.totals}>
        {getTotalsLabel(workoutCount, rounds)}
      </AppText>
      <Heatmap
        days={days}
        today={today}
        description={t('stats.activity.description', { weeks: ACTIVITY_WEEK_COUNT, activeDays })}
      />
    </Card>
  );
});

const styles = StyleSheet.create({ totals: { marginTop: -spacing.xs, marginBottom: spacing.md } });
