import { useTranslation } from 'react-i18next';
import { REPS_PER_ROUND } from '../../domain/constants';
import type { Workout } from '../../domain/schemas';
import { formatDuration } from '../../locales/formatters';

/** The sentence that explains the verdict of `workout`. */
export function useVerdictSummary(workout: Workout): string {
  const { t } = useTranslation();
  const { verdict, rivalMode, rounds, rivalRounds } = workout;
  if (!workout.completed)
    return t('result.endedEarly', { time: formatDuration(workout.durationSec) });
  if (verdict === 'tie') return t('result.tie', { count: REPS_PER_ROUND - workout.partialReps });
  return t(`result.${verdict}.${rivalMode}`, { count: Math.abs(rounds - rivalRounds) });
}
