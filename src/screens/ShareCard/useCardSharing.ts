import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { getDayKey } from '../../domain/dates';
import type { Workout } from '../../domain/schemas';
import { IMAGE_HEIGHT_PX, IMAGE_WIDTH_PX } from './cardLayout';

type SharingStatus = 'idle' | 'sharing' | 'unavailable' | 'failed';

/** `shareCard` captures the view that `cardRef` is attached to and opens the share sheet. */
export function useCardSharing(workout: Workout) {
  const { sharing } = useServices();
  const cardRef = useRef<View>(null);
  const [status, setStatus] = useState<SharingStatus>('idle');

  async function openShareSheet(view: View): Promise<SharingStatus> {
    if (!(await sharing.isAvailable())) return 'unavailable';
    await sharing.shareImage({
      fileName: `outround-${getDayKey(workout.startedAt)}.png`,
      view,
      widthPx: IMAGE_WIDTH_PX,
      heightPx: IMAGE_HEIGHT_PX,
    });
    return 'idle';
  }

  function shareCard() {
    if (!cardRef.current) return;
    setStatus('sharing');
    openShareSheet(cardRef.current).then(setStatus, () => setStatus('failed'));
  }

  return { cardRef, status, shareCard };
}
