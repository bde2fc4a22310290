import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { useReduceMotion } from '../../context/AccessibilityContext';
import { usePalette } from '../../context/ThemeContext';
import { COUNTDOWN_DURATION_SEC } from './useCountdown';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const RING = { cx: 50, cy: 50, r: 47.5, strokeWidth: 5, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function CountdownRing({ remainingSec, size }: { remainingSec: number; size: number }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const isReduceMotionEnabled = useReduceMotion();
  const arcSec = useSharedValue(remainingSec);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - arcSec.get() / COUNTDOWN_DURATION_SEC),
  }));

  useEffect(() => {
    arcSec.set(
      isReduceMotionEnabled
        ? remainingSec
        : withTiming(remainingSec - 1, { duration: 1000, easing: Easing.linear }),
    );
  }, [arcSec, isReduceMotionEnabled, remainingSec]);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('countdown.startsIn', { count: remainingSec })}
      style={[styles.container, { width: size, height: size }]}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...RING} stroke={palette.surfaceMuted} />
          <AnimatedCircle
            {...RING}
            stroke={palette.accent}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <AppText variant="display" size={size * 0.54} maxScale={1} style={{ marginTop: size * 0.07 }}>
        {remainingSec}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
