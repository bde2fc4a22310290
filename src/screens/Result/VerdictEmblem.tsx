import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { GradientFill } from '../../components/GradientFill';
import { Icon } from '../../components/Icon';
import { getVerdictAppearance } from '../../components/verdictAppearance';
import type { Verdict, Workout } from '../../domain/schemas';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { radii } from '../../theme/metrics';

const DISC_RATIO = 0.68;
const ICON_RATIO = 0.36;
const HALOS = [
  { scale: 1, opacity: 0.14, delayMs: 260 },
  { scale: 0.83, opacity: 0.28, delayMs: 140 },
];

/** The disc's start state. Win has no duration, so it springs. */
const ENTRANCES: Record<
  Verdict,
  { scale: number; degrees: number; offsetX: number; durationMs?: number }
> = {
  win: { scale: 0, degrees: -25, offsetX: 0 },
  tie: { scale: 0.7, degrees: -90, offsetX: 0, durationMs: 600 },
  chase: { scale: 1, degrees: 0, offsetX: -64, durationMs: 500 },
};

function Halo({ scale, opacity, delayMs, color }: (typeof HALOS)[number] & { color: string }) {
  const progress = useEntranceProgress({ delayMs, durationMs: 650 });
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: opacity * progress.get(),
    transform: [{ scale: DISC_RATIO + (scale - DISC_RATIO) * progress.get() }],
  }));
  return <Animated.View style={[styles.halo, { backgroundColor: color }, entranceStyle]} />;
}

export function VerdictEmblem({ workout, size }: { workout: Workout; size: number }) {
  const { icon, gradient } = getVerdictAppearance(workout);
  const { scale, degrees, offsetX, durationMs } = ENTRANCES[workout.verdict];
  const progress = useEntranceProgress({ durationMs });
  const entranceStyle = useAnimatedStyle(() => {
    const remainder = 1 - progress.get();
    return {
      opacity: Math.min(1, progress.get()),
      transform: [
        { translateX: offsetX * remainder },
        { scale: 1 - (1 - scale) * remainder },
        { rotate: `${degrees * remainder}deg` },
      ],
    };
  });
  const discSize = size * DISC_RATIO;
  const haloColor = workout.completed ? gradient[0] : gradient[1];
  return (
    <View style={[styles.centered, { width: size, height: size }]}>
      {HALOS.map((halo) => (
        <Halo key={halo.scale} {...halo} color={haloColor} />
      ))}
      <Animated.View
        style={[styles.centered, styles.disc, { width: discSize, height: discSize }, entranceStyle]}
      >
        <GradientFill colors={gradient} />
        <Icon name={icon} size={size * ICON_RATIO} color="ink" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  disc: { overflow: 'hidden', borderRadius: radii.pill },
  halo: { position: 'absolute', inset: 0, borderRadius: radii.pill },
});
