import { type PropsWithChildren, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { RivalAvatar, TraineeAvatar } from '../../components/Avatar';
import { useAppStore } from '../../context/AppDataContext';
import { usePalette } from '../../context/ThemeContext';
import { getMarkerPositions } from '../../domain/gauge';
import type { Session } from '../../domain/schemas';
import { getElapsedSeconds, summarizeTaps } from '../../domain/session';
import { useTrainee } from '../../hooks/useTrainee';
import { radii } from '../../theme/metrics';
import { useSession } from './useSession';
import { useWorkoutLayout } from './workoutLayout';

type Competitor = 'trainee' | 'rival';

const ANIMATION_DURATION_MS = 350;
/** About one dp. A shorter move, such as the rival's in one second, is not animated. */
const MIN_ANIMATED_DISTANCE = 0.003;

function getPosition(session: Session | null, competitor: Competitor): number {
  if (!session) return 0;
  const score = summarizeTaps(session.taps);
  return getMarkerPositions(score, session.rivalRounds, getElapsedSeconds(session))[competitor];
}

/** Follows the store without rendering, so that a tap or a tick only starts an animation. */
function useMarkerPosition(competitor: Competitor) {
  const { store } = useAppStore();
  const position = useSharedValue(getPosition(store.getState().session, competitor));
  useEffect(() => {
    let target = getPosition(store.getState().session, competitor);
    position.set(target);
    return store.subscribe(({ session }) => {
      const nextTarget = getPosition(session, competitor);
      if (!session || nextTarget === target) return;
      const isAnimated = Math.abs(nextTarget - target) >= MIN_ANIMATED_DISTANCE;
      target = nextTarget;
      position.set(isAnimated ? withTiming(target, { duration: ANIMATION_DURATION_MS }) : target);
    });
  }, [competitor, position, store]);
  return position;
}

function Track({ competitor, children }: PropsWithChildren<{ competitor: Competitor }>) {
  const palette = usePalette();
  const { markerSize } = useWorkoutLayout();
  const position = useMarkerPosition(competitor);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(position.get() - 1) * 100}%` }],
  }));
  const markerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${position.get() * 100}%` }],
  }));
  const color = competitor === 'trainee' ? palette.accent : palette.rival;
  const inset = markerSize / 2;
  return (
    <View style={[styles.track, { height: markerSize }]}>
      <View style={[styles.bar, { height: inset, backgroundColor: palette.surfaceMuted }]}>
        <Animated.View style={[styles.fill, { right: inset, backgroundColor: color }, fillStyle]} />
      </View>
      <Animated.View style={[styles.marker, { right: markerSize }, markerStyle]}>
        {children}
      </Animated.View>
    </View>
  );
}

/** Decorative: the gauge's texts say the same. */
export function GaugeTracks() {
  const trainee = useTrainee();
  const rivalMode = useSession((session) => session.rivalMode);
  const { markerSize, gap } = useWorkoutLayout();
  return (
    <View aria-hidden style={[styles.container, { gap: gap / 3 }]}>
      <Track competitor="trainee">
        <TraineeAvatar {...trainee} size={markerSize} />
      </Track>
      <Track competitor="rival">
        <RivalAvatar mode={rivalMode} size={markerSize} />
      </Track>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  track: { justifyContent: 'center' },
  bar: { borderRadius: radii.pill, overflow: 'hidden' },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  marker: { position: 'absolute', top: 0, left: 0 },
});
