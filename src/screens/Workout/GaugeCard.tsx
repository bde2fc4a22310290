import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { isClutch } from '../../domain/session';
import { spacing } from '../../theme/metrics';
import {
  GapLine,
  LastRoundLine,
  ProjectionLine,
  BestSplitLine,
  RepsToWinLine,
  RivalRoundLine,
} from './GaugeLines';
import { GaugeTracks } from './GaugeTracks';
import { useSession } from './useSession';
import { useWorkoutLayout } from './workoutLayout';

/** Each line selects its own values, so that neither a tap nor a tick renders the card. */
export function GaugeCard() {
  const { areDetailsStacked, gap, hasDetails, hasTracks, textScale, zoom } = useWorkoutLayout();
  const isClutchActive = useSession(isClutch);
  const isRacingBest = useSession((session) => session.rivalMode === 'best');
  const paddingStyle = {
    gap: gap / 2,
    paddingVertical: gap,
    paddingHorizontal: Math.max(spacing.md, gap + spacing.xs),
  };
  // Reserves the projection's two lines, so that +Round keeps its size when they appear.
  const headlineHeight = 40 * Math.min(textScale, 1.15 * zoom);
  return (
    <Card testID="workout-gauge" accessible style={paddingStyle}>
      <View style={[styles.row, { minHeight: headlineHeight }]}>
        <GapLine />
        {isClutchActive ? <RepsToWinLine /> : <ProjectionLine />}
      </View>
      {hasTracks && <GaugeTracks />}
      <View>
        {isRacingBest && <BestSplitLine />}
        {hasDetails && (
          <View style={!areDetailsStacked && styles.row}>
            <LastRoundLine />
            <RivalRoundLine />
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
