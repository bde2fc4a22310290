import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { FlatList, type ListRenderItem, StyleSheet } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { DeleteWorkoutDialog } from '../../components/DeleteWorkoutDialog';
import { contentColumnStyle, useBottomPadding } from '../../components/screenLayout';
import type { Workout } from '../../domain/schemas';
import { groupWorkoutsByPeriod, type PeriodSummary } from '../../domain/statistics';
import { HistoryRow } from './HistoryRow';
import { MonthHeader } from './MonthHeader';

/** About one screen of items. The list renders the rest in batches as they come near. */
const INITIAL_ITEM_COUNT = 10;

type HistoryItem = PeriodSummary | Workout;

function getHistoryItems(workouts: readonly Workout[]): HistoryItem[] {
  return groupWorkoutsByPeriod(workouts, 'month')
    .flatMap((month) => [...month.workouts, month])
    .reverse();
}

function isMonth(item: HistoryItem): item is PeriodSummary {
  return 'workouts' in item;
}

function getItemKey(item: HistoryItem): string {
  return isMonth(item) ? `month:${item.key}` : `workout:${item.id}`;
}

export function HistoryList({ workouts }: { workouts: readonly Workout[] }) {
  const navigation = useNavigation();
  const bottomPadding = useBottomPadding();
  const items = useMemo(() => getHistoryItems(workouts), [workouts]);
  const [workoutToDelete, setWorkoutToDelete] = useState<Workout | null>(null);
  const listRef = useRef<FlatList<HistoryItem>>(null);
  const swipedRowRef = useRef<SwipeableMethods | null>(null);
  useScrollToTop(listRef);

  /** At most one row is open: this closes the previous one. */
  const setSwipedRow = useCallback((row: SwipeableMethods | null) => {
    if (swipedRowRef.current !== row) swipedRowRef.current?.close();
    swipedRowRef.current = row;
  }, []);
  const openWorkout = useCallback(
    (workout: Workout) => {
      setSwipedRow(null);
      navigation.navigate('WorkoutDetail', { workoutId: workout.id });
    },
    [navigation, setSwipedRow],
  );
  const requestDeletion = useCallback(
    (workout: Workout) => {
      setSwipedRow(null);
      setWorkoutToDelete(workout);
    },
    [setSwipedRow],
  );
  const renderItem = useCallback<ListRenderItem<HistoryItem>>(
    ({ item }) =>
      isMonth(item) ? (
        <MonthHeader month={item} />
      ) : (
        <HistoryRow
          workout={item}
          onOpen={openWorkout}
          onDelete={requestDeletion}
          onSwipeStart={setSwipedRow}
        />
      ),
    [openWorkout, requestDeletion, setSwipedRow],
  );

  return (
    <>
      <FlatList
        ref={listRef}
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        initialNumToRender={INITIAL_ITEM_COUNT}
        maxToRenderPerBatch={6}
        windowSize={5}
        onScrollBeginDrag={() => setSwipedRow(null)}
        style={styles.list}
        contentContainerStyle={[contentColumnStyle, { paddingBottom: bottomPadding }]}
      />
      {workoutToDelete && (
        <DeleteWorkoutDialog workout={workoutToDelete} onDismiss={() => setWorkoutToDelete(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
