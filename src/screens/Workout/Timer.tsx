import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useReduceMotion } from '../../context/AccessibilityContext';
import { padTwoDigits } from '../../domain/dates';
import { getRemainingSeconds, isClutch } from '../../domain/session';
import { spacing } from '../../theme/metrics';
import { Numeral } from './Numeral';
import { useSession } from './useSession';
import { TIMER_COLON_EM, TIMER_DIGIT_EM, useWorkoutLayout } from './workoutLayout';

const GLYPH_BOX_EM = 0.75;
const PULSE_SCALE = 1.05;
const PAUSED_OPACITY = 0.75;

const TimerCell = memo(function TimerCell({ character }: { character: string }) {
  const { timerSize } = useWorkoutLayout();
  const width = timerSize * (character === ':' ? TIMER_COLON_EM : TIMER_DIGIT_EM);
  return (
    <View style={[styles.cell, { width }]}>
      {/* Wider than its cell, because Android clips a glyph to the text's box. */}
      <Numeral size={timerSize} align="center" style={{ width: timerSize * GLYPH_BOX_EM }}>
        {character}
      </Numeral>
    </View>
  );
});

function RemainingTime() {
  const { t } = useTranslation();
  const remainingSec = useSession(getRemainingSeconds);
  const minutes = Math.floor(remainingSec / 60);
  const seconds = remainingSec % 60;
  return (
    <View
      testID="workout-timer"
      accessible
      role="timer"
      aria-label={t('workout.timeLeft', { minutes, seconds })}
      style={styles.cells}
    >
      {Array.from(`${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`, (character, index) => (
        <TimerCell key={index} character={character} />
      ))}
    </View>
  );
}

export function Timer() {
  const { isCompact } = useWorkoutLayout();
  const isClutchActive = useSession(isClutch);
  const isPaused = useSession((session) => session.isPaused);
  const isPulsing = !useReduceMotion() && isClutchActive && !isPaused;
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(isPulsing ? withRepeat(withTiming(PULSE_SCALE, { duration: 500 }), -1, true) : 1);
  }, [isPulsing, scale]);

  return (
    <Animated.View
      testID={isClutchActive ? 'workout-timer-pulse' : undefined}
      style={[styles.container, !isCompact && styles.spaced, isPaused && styles.paused, pulseStyle]}
    >
      <RemainingTime />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // The digits' line boxes overlap the header's buttons and must not take their touches.
  container: { alignSelf: 'center', pointerEvents: 'none' },
  spaced: { marginVertical: spacing.xs },
  paused: { opacity: PAUSED_OPACITY },
  cell: { alignItems: 'center' },
  cells: { flexDirection: 'row' },
});
