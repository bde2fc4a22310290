import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import type { Verdict, Workout } from '../../domain/schemas';
import { useFeedback } from '../../hooks/useFeedback';
import { useScoreLabel } from '../../hooks/useScoreLabel';
import { useVerdictSummary } from './useVerdictSummary';

/** Plays and announces the verdict once `isEnabled`, and again if an adjustment changes it. */
export function useVerdictFeedback(workout: Workout, isEnabled: boolean): void {
  const { t } = useTranslation();
  const { accessibility } = useServices();
  const { playSound, playHaptic } = useFeedback();
  const getScoreLabel = useScoreLabel();
  const summary = useVerdictSummary(workout);
  const presentVerdict = useEffectEvent((verdict: Verdict) => {
    playSound(verdict);
    playHaptic(verdict === 'win' ? 'success' : 'light');
    accessibility.announce(
      [t(`common.verdict.${verdict}`), getScoreLabel(workout), summary].join('. '),
    );
  });
  useEffect(() => {
    if (isEnabled) presentVerdict(workout.verdict);
  }, [isEnabled, workout.verdict]);
}
