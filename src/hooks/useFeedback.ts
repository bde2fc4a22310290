import { useMemo } from 'react';
import { useAppStore } from '../context/AppDataContext';
import { useServices } from '../context/ServicesContext';
import type { HapticsService } from '../services/haptics';
import type { SoundService } from '../services/sound';

export type Feedback = HapticsService & Pick<SoundService, 'playSound'>;

/** Sounds and haptics that obey Settings and stay silent in the background. The result is stable. */
export function useFeedback(): Feedback {
  const { sound, haptics, lifecycle } = useServices();
  const { store } = useAppStore();
  return useMemo(() => {
    const isEnabled = (setting: 'soundEnabled' | 'hapticsEnabled') =>
      store.getState().data.settings[setting] && lifecycle.isForeground.getValue();
    return {
      playSound: (name) => {
        if (isEnabled('soundEnabled')) sound.playSound(name);
      },
      playHaptic: (pattern) => {
        if (isEnabled('hapticsEnabled')) haptics.playHaptic(pattern);
      },
    };
  }, [sound, haptics, lifecycle, store]);
}
