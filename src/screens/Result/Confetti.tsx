import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { artColors } from '../../theme/artColors';
import { darkPalette } from '../../theme/palettes';

const PARTICLE_COUNT = 26;
const COLORS = [darkPalette.gold, artColors.orange, artColors.blue];
const ARC_HEIGHT = 36;

/** A repeatable pseudo-random number between 0 and 1. */
function getPseudoRandomFraction(index: number, seed: number): number {
  return ((index + 1) ** 2 * seed) % 1;
}

/** End positions as fractions of the half width and the height. The centre is left to the text. */
const PARTICLES = Array.from({ length: PARTICLE_COUNT }, (_, index) => ({
  x: (index % 2 === 0 ? -1 : 1) * (0.52 + 0.5 * getPseudoRandomFraction(index, Math.SQRT2)),
  y: 0.04 + (0.92 * index) / PARTICLE_COUNT,
  degrees: 360 + 360 * getPseudoRandomFraction(index, Math.E),
  color: COLORS[index % COLORS.length],
}));

interface ConfettiProps {
  width: number;
  height: number;
  /** The distance from the top of the point that the particles start from. */
  originY: number;
}

interface ParticleProps extends ConfettiProps {
  particle: (typeof PARTICLES)[number];
  progress: SharedValue<number>;
}

function Particle({ particle, progress, width, height, originY }: ParticleProps) {
  const { x, y, degrees, color } = particle;
  const burstStyle = useAnimatedStyle(() => {
    const fraction = progress.get();
    const arcOffset = ARC_HEIGHT * Math.sin(Math.PI * fraction);
    return {
      opacity: Math.min(1, fraction * 4),
      transform: [
        { translateX: (x * fraction * width) / 2 },
        { translateY: originY + (y * height - originY) * fraction - arcOffset },
        { rotate: `${degrees * fraction}deg` },
      ],
    };
  });
  return <Animated.View style={[styles.particle, { backgroundColor: color }, burstStyle]} />;
}

export const Confetti = memo(function Confetti(props: ConfettiProps) {
  const progress = useEntranceProgress({ delayMs: 150, durationMs: 1600 });
  return (
    <View testID="confetti" style={styles.container}>
      {PARTICLES.map((particle) => (
        <Particle key={particle.y} particle={particle} progress={progress} {...props} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, left: '50%', pointerEvents: 'none' },
  particle: { position: 'absolute', left: -3, width: 6, height: 11, borderRadius: 2 },
});
