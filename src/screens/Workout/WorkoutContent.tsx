import { StyleSheet, View } from 'react-native';
import { PageBackground } from '../../components/PageBackground';
import { GaugeCard } from './GaugeCard';
import { MovementSteps } from './MovementSteps';
import { RoundButton } from './RoundButton';
import { Timer } from './Timer';
import { UndoButton } from './UndoButton';
import { WorkoutHeader } from './WorkoutHeader';
import { STATUS_COLUMN_SHARE, useWorkoutLayout } from './workoutLayout';

/** The status and the controls: stacked in portrait, side by side in landscape. */
export function WorkoutContent({ onEndEarly }: { onEndEarly: () => void }) {
  const { isLandscape, isUndoInline, padding, gap } = useWorkoutLayout();
  return (
    <View style={[styles.fill, isLandscape && styles.row, padding, { gap }]}>
      <PageBackground hasCircle={false} />
      <View style={[isLandscape && styles.statusColumn, { gap }]}>
        <WorkoutHeader onEndEarly={onEndEarly} />
        <Timer />
        <GaugeCard />
      </View>
      <View style={[isLandscape ? styles.controlsColumn : styles.fill, { gap }]}>
        <RoundButton />
        <View style={[isUndoInline && styles.row, { gap }]}>
          <MovementSteps />
          <UndoButton />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  statusColumn: { flex: STATUS_COLUMN_SHARE, justifyContent: 'space-between' },
  controlsColumn: { flex: 1 - STATUS_COLUMN_SHARE },
});
