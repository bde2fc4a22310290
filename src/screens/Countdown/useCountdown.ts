import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAppActions } from '../../context/AppDataContext';
import { useServices } from '../../context/ServicesContext';
import { useFeedback } from '../../hooks/useFeedback';

export const COUNTDOWN_DURATION_SEC = 10;
const AUDIBLE_SECONDS = 3;

/** Counts down in wall-clock time while the screen is focused, then starts the workout. */
export function useCountdown() {
  const navigation = useNavigation();
  const { clock, lifecycle, sound } = useServices();
  const { startWorkout } = useAppActions();
  const feedback = useFeedback();
  const [remainingSec, setRemainingSec] = useState(COUNTDOWN_DURATION_SEC);

  const cancelCountdown = useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);

  useFocusEffect(
    useCallback(() => {
      let remainingMs = COUNTDOWN_DURATION_SEC * 1000;
      let measuredAtMs = clock.now();
      let timeout = setTimeout(handleTick, 1000);

      function handleTick() {
        // The focus changes as soon as the screen is dismissed; the cleanup runs a render later.
        if (!navigation.isFocused()) return;
        const previousSec = Math.ceil(remainingMs / 1000);
        const nowMs = clock.now();
        remainingMs -= Math.max(0, nowMs - measuredAtMs);
        measuredAtMs = nowMs;

        if (remainingMs <= 0) {
          feedback.playSound('start');
          feedback.playHaptic('success');
          startWorkout();
          return;
        }
        const currentSec = Math.ceil(remainingMs / 1000);
        if (currentSec < previousSec && currentSec <= AUDIBLE_SECONDS) {
          feedback.playSound('tick');
          feedback.playHaptic('heavy');
        }
        setRemainingSec(currentSec);
        timeout = setTimeout(handleTick, remainingMs % 1000 || 1000);
      }

      sound.preloadSounds();
      const unsubscribe = lifecycle.isForeground.subscribe(() => {
        if (!lifecycle.isForeground.getValue()) cancelCountdown();
      });
      return () => {
        clearTimeout(timeout);
        unsubscribe();
      };
    }, [cancelCountdown, clock, feedback, lifecycle, navigation, sound, startWorkout]),
  );

  return { remainingSec, cancelCountdown };
}
