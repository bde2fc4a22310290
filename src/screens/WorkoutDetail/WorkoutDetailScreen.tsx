import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Deferred } from '../../components/Deferred';
import { IconButton } from '../../components/IconButton';
import { PacingNote } from '../../components/PacingNote';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { AverageRoundTile, CaloriesTile, StatTile, StatTileRow } from '../../components/StatTiles';
import { useFormatters } from '../../context/LanguageContext';
import { getTotalReps } from '../../domain/score';
import { useBestWorkout } from '../../hooks/useBestWorkout';
import { useWorkout } from '../../hooks/useWorkout';
import type { RootScreenProps } from '../routes';
import { DetailActions } from './DetailActions';
import { LeadCard } from './LeadCard';
import { NoteCard } from './NoteCard';
import { ScoreSummary } from './ScoreSummary';
import { SplitsCard } from './SplitsCard';

/** Keeps the last values once the workout is deleted, so the screen is unchanged while it closes. */
function useDisplayedWorkouts(workoutId: string) {
  const workout = useWorkout(workoutId);
  const bestWorkout = useBestWorkout();
  const [displayed, setDisplayed] = useState({ workout, bestWorkout });
  if (workout && (workout !== displayed.workout || bestWorkout !== displayed.bestWorkout)) {
    setDisplayed({ workout, bestWorkout });
  }
  return displayed;
}

export function WorkoutDetailScreen({ route, navigation }: RootScreenProps<'WorkoutDetail'>) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { workout, bestWorkout } = useDisplayedWorkouts(route.params.workoutId);
  if (!workout) return <Screen header={<ScreenHeader title={t('detail.notFound')} />} />;

  const isBest = workout.id === bestWorkout?.id;
  const openShareCard = () => navigation.navigate('ShareCard', { workoutId: workout.id });
  return (
    <Screen
      header={
        <ScreenHeader
          title={formatDate(workout.startedAt, 'shortWeekdayDayMonth')}
          action={
            <IconButton icon="share-social" label={t('detail.share')} onPress={openShareCard} />
          }
        />
      }
    >
      <ScoreSummary workout={workout} isBest={isBest} />
      <StatTileRow>
        <StatTile value={formatNumber(getTotalReps(workout))} label={t('detail.totalReps')} />
        <CaloriesTile workout={workout} />
        <AverageRoundTile workout={workout} />
      </StatTileRow>
      <NoteCard workout={workout} />
      {workout.roundTimes.length > 0 && (
        <LeadCard workout={workout} bestWorkout={isBest ? undefined : bestWorkout} />
      )}
      <PacingNote workout={workout} />
      <Deferred>
        <SplitsCard workout={workout} />
        <DetailActions workout={workout} onDeleted={() => navigation.goBack()} />
      </Deferred>
    </Screen>
  );
}
