import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { LeadChart } from '../../components/charts/LeadChart';
import { Legend, SeriesLegendItem } from '../../components/charts/Legend';
import { roundLead } from '../../domain/gauge';
import type { Workout } from '../../domain/schemas';
import { getFinalLead, getLeadCurve, getBestLeadCurve } from '../../domain/splits';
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
    const { standing, rounds } = roundLead(leadRounds);
    return t(`detail.lead.${standing}`, { rounds: rounds.toFixed(1) });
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
        bestCurve={bestWorkout && getBestLeadCurve(bestWorkout, workout.rivalRounds)}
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
