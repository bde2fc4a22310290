import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Icon } from '../../components/Icon';
import { Legend, LegendItem, SeriesLegendItem } from '../../components/charts/Legend';
import { TrendChart } from '../../components/charts/TrendChart';
import { useFormatters } from '../../context/LanguageContext';
import { BEAST_ROUNDS, REPS_PER_ROUND } from '../../domain/constants';
import type { Workout } from '../../domain/schemas';
import { getTotalReps } from '../../domain/score';
import { useScoreLabel } from '../../hooks/useScoreLabel';

const RECENT_WORKOUT_COUNT = 10;

export const RecentCard = memo(function RecentCard({ workouts }: { workouts: readonly Workout[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getScoreLabel = useScoreLabel();
  const recentWorkouts = workouts.slice(-RECENT_WORKOUT_COUNT);
  const points = recentWorkouts.map((workout) => ({
    key: workout.id,
    value: getTotalReps(workout) / REPS_PER_ROUND,
    valueLabel: String(workout.rounds),
    axisLabel: formatDate(workout.startedAt, 'dayMonth'),
    isExcluded: !workout.completed,
  }));
  const scores = recentWorkouts.map((workout) => {
    const score = `${formatDate(workout.startedAt, 'dayMonth')}: ${getScoreLabel(workout)}`;
    return workout.completed ? score : `${score}, ${t('common.endedEarly')}`;
  });
  return (
    <Card>
      <CardHeader
        title={t('stats.recent.title')}
        caption={t('stats.recent.caption', { count: recentWorkouts.length })}
      />
      <TrendChart
        points={points}
        rivalValue={BEAST_ROUNDS}
        description={t('stats.recent.description', {
          beastRounds: BEAST_ROUNDS,
          scores: scores.join('; '),
        })}
      />
      <Legend>
        <SeriesLegendItem series="trainee" label={t('stats.metric.rounds')} />
        <SeriesLegendItem series="rival" label={t('common.rivalName.beast')} />
        {points.some((point) => point.isExcluded) && (
          <LegendItem label={t('common.endedEarly')}>
            <Icon name="close" size={16} color="textSecondary" />
          </LegendItem>
        )}
      </Legend>
    </Card>
  );
});
