import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AdjustScoreSheet } from '../../components/AdjustScoreSheet';
import { PacingNote } from '../../components/PacingNote';
import { RivalUnlockedPrompt } from '../../components/RivalUnlockedPrompt';
import { Screen } from '../../components/Screen';
import { useAppState } from '../../context/AppDataContext';
import { isFirstBeastWin } from '../../domain/achievements';
import type { Workout } from '../../domain/schemas';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { useWorkout } from '../../hooks/useWorkout';
import type { RootScreenProps } from '../routes';
import { NewAchievementsCard } from './NewAchievementsCard';
import { NewTargetCard } from './NewTargetCard';
import { ProgressSummary } from './ProgressSummary';
import { ResultActions } from './ResultActions';
import { ScoreCard } from './ScoreCard';
import { VerdictBackground } from './VerdictBackground';
import { VerdictHero } from './VerdictHero';
import { useVerdictFeedback } from './useVerdictFeedback';

/** A late tap meant for +Round lands within this time, and the time-up tone ends within it. */
const INPUT_DELAY_MS = 1000;
const PROMPT_DELAY_MS = 2000;

/** Remembers its dismissal while mounted, so a win that is revoked and regained prompts again. */
function FirstWinPrompt({ canOpen }: { canOpen: boolean }) {
  const isFocused = useIsFocused();
  const [isDismissed, setIsDismissed] = useState(false);
  if (!canOpen || !isFocused || isDismissed) return null;
  return <RivalUnlockedPrompt onDismiss={() => setIsDismissed(true)} />;
}

function ResultContent({ workout }: { workout: Workout }) {
  const navigation = useNavigation();
  const isInteractive = useHasElapsed(INPUT_DELAY_MS);
  const isPromptDue = useHasElapsed(PROMPT_DELAY_MS);
  const [isAdjusting, setIsAdjusting] = useState(false);
  const hasUnlockedRival = useAppState(({ data }) =>
    isFirstBeastWin(data.achievements, workout.id),
  );
  useVerdictFeedback(workout, isInteractive);

  return (
    <Screen
      background={<VerdictBackground workout={workout} />}
      footer={
        <ResultActions
          disabled={!isInteractive}
          onHome={() => navigation.goBack()}
          onShare={() => navigation.navigate('ShareCard', { workoutId: workout.id })}
        />
      }
    >
      <VerdictHero key={workout.verdict} workout={workout} />
      <ScoreCard
        workout={workout}
        disabled={!isInteractive}
        onAdjust={() => setIsAdjusting(true)}
      />
      <ProgressSummary workout={workout} />
      <NewTargetCard disabled={!isInteractive} />
      <NewAchievementsCard workoutId={workout.id} />
      <PacingNote workout={workout} />
      {isAdjusting && (
        <AdjustScoreSheet workout={workout} onDismiss={() => setIsAdjusting(false)} />
      )}
      {hasUnlockedRival && <FirstWinPrompt canOpen={isPromptDue && !isAdjusting} />}
    </Screen>
  );
}

export function ResultScreen({ route }: RootScreenProps<'Result'>) {
  const workout = useWorkout(route.params.workoutId);
  return workout ? <ResultContent workout={workout} /> : <Screen />;
}
