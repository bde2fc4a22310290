import { useEffect, useState } from 'react';
import { ScoreText } from '../../components/ScoreText';
import { useReduceMotion } from '../../context/AccessibilityContext';
import type { Score } from '../../domain/score';

const STEP_COUNT = 16;
const STEP_INTERVAL_MS = 50;

/** Counts the rounds up on mount if `isAnimated`. The partial reps appear with the last step. */
export function CountUpScore({ score, isAnimated }: { score: Score; isAnimated: boolean }) {
  const isReduceMotionEnabled = useReduceMotion();
  const [stepIndex, setStepIndex] = useState(isAnimated && !isReduceMotionEnabled ? 0 : STEP_COUNT);
  const isCounting = stepIndex < STEP_COUNT;
  useEffect(() => {
    if (!isCounting) return;
    const interval = setInterval(() => setStepIndex((index) => index + 1), STEP_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isCounting]);
  const countedRounds = Math.floor((score.rounds * stepIndex) / STEP_COUNT);
  return (
    <ScoreText
      testID="result-score"
      score={isCounting ? { rounds: countedRounds, partialReps: 0 } : score}
    />
  );
}
