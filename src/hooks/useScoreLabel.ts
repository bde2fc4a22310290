import { useTranslation } from 'react-i18next';
import type { Score } from '../domain/score';

/** Returns a function that formats a score for screen readers: "12 rounds plus 15 reps". */
export function useScoreLabel(): (score: Score) => string {
  const { t } = useTranslation();
  return ({ rounds, partialReps }) => {
    const roundsText = t('common.rounds', { count: rounds });
    if (partialReps === 0) return roundsText;
    return t('common.scoreWithReps', {
      rounds: roundsText,
      reps: t('common.reps', { count: partialReps }),
    });
  };
}
