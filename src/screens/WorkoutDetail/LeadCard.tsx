import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { LeadChart } from '../../components/charts/LeadChart';
import { Legend, SeriesLegendItem } from '../../components/charts/Legend';
import type { Workout } from '../../domain/schemas';
import { getFinalLead, getLeadCurve, getRecordLeadCurve } from '../../domain/splits';
import { useScoreLabel } from '../../hooks/useScoreLabel';
import { formatScore } from '../../locales/formatters';

interface LeadCardProps {
  workout: Workout;
  /** Drawn beside `workout`, against the same rival. */
  bestWorkout: Workout | undefined;
}

export function LeadCard({ workout, bestWorkout }: LeadCardProps) {
  const { t } = useTranslation();
  const getScoreLabel = useScoreLabel();
  const formatLead = (leadRounds: number) => {
    const rounds = Math.abs(leadRounds).toFixed(1);
    if (Number(rounds) === 0) return t('detail.lead.level');
    return t(leadRounds > 0 ? 'detail.lead.ahead' : 'detail.lead.behind', { rounds });
  };
  const curve = getLeadCurve(workout);
  const leads = curve.map((point) => point.leadRounds);
  const description = [
    t('detail.lead.description', {
      highest: formatLead(Math.max(...leads)),
      lowest: formatLead(Math.min(...leads)),
      final: formatLead(getFinalLead(workout).leadRounds),
    }),
    ...(bestWorkout
      ? [t('detail.lead.bestDescription', { score: getScoreLabel(bestWorkout) })]
      : []),
  ];
  return (
    <Card>
      <CardHeader title={t('detail.lead.title')} />
      <LeadChart
        curve={curve}
        bestCurve={bestWorkout && getRecordLeadCurve(bestWorkout, workout.rivalRounds)}
        description={description.join(' ')}
      />
      <Legend>
        <SeriesLegendItem series="trainee" label={t('detail.lead.you')} />
        <SeriesLegendItem series="rival" label={t(`common.rivalName.${workout.rivalMode}`)} />
        {bestWorkout && (
          <SeriesLegendItem
            series="best"
            label={t('detail.lead.best', { score: formatScore(bestWorkout) })}
          />
        )}
      </Legend>
    </Card>
  );
}
