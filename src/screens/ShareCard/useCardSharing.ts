import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { getDayKey } from '../../domain/dates';
import type { Workout } from '../../domain/schemas';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { IMAGE_HEIGHT_PX, IMAGE_WIDTH_PX } from './cardLayout';

type SharingFailure = 'unavailable' | 'failed' | null;

/** `shareCard` captures the view that `cardRef` is attached to and opens the share sheet. */
export function useCardSharing(workout: Workout) {
  const { sharing } = useServices();
  const cardRef = useRef<View>(null);
  const { runningTask, startTask } = useExclusiveTask<'share'>();
  const [failure, setFailure] = useState<SharingFailure>(null);

  async function openShareSheet(view: View): Promise<SharingFailure> {
    if (!(await sharing.isAvailable())) return 'unavailable';
    await sharing.shareImage({
      fileName: `outround-${getDayKey(workout.startedAt)}.png`,
      view,
      widthPx: IMAGE_WIDTH_PX,
      heightPx: IMAGE_HEIGHT_PX,
    });
    return null;
  }

  function shareCard() {
    const view = cardRef.current;
    if (!view) return;
    startTask('share', async () => {
      setFailure(null);
      await openShareSheet(view).then(setFailure, () => setFailure('failed'));
    });
  }

  return { cardRef, isSharing: runningTask !== null, failure, shareCard };
}
