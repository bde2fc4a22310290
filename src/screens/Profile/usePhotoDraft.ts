import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { toJpegDataUri } from '../../domain/photo';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useTrainee } from '../../hooks/useTrainee';
import { runBestEffort } from '../../services/bestEffort';
import type { PhotoPickResult, PhotoSource } from '../../services/photoPicker';

type PhotoError = 'denied' | 'pickFailed' | 'decodeFailed';

/** The form's photo. Nothing is written until the profile is saved. */
export function usePhotoDraft() {
  const { photoPicker } = useServices();
  const savedUri = useTrainee().photoUri;
  /** As in ProfileUpdate: a JPEG replaces the saved photo, null removes it, undefined keeps it. */
  const [base64, setBase64] = useState<string | null>();
  const [error, setError] = useState<PhotoError | null>(null);
  const { runningTask, startTask } = useExclusiveTask<'pick'>();

  function loadPhoto(getPickResult: () => Promise<PhotoPickResult>) {
    startTask('pick', async () => {
      setError(null);
      const result = await getPickResult().catch(() => null);
      if (result === null) setError('pickFailed');
      else if (result.status === 'denied') setError('denied');
      else if (result.status === 'picked') {
        await photoPicker.encodePhoto(result.uri).then(setBase64, () => setError('decodeFailed'));
      }
    });
  }

  const resumePick = useEffectEvent((result: PhotoPickResult) => {
    if (result.status === 'picked') loadPhoto(() => Promise.resolve(result));
  });
  useEffect(() => {
    runBestEffort(photoPicker.getPendingPhoto().then((result) => resumePick(result)));
  }, [photoPicker]);

  const draftUri = base64 ? toJpegDataUri(base64) : null;
  return {
    base64,
    uri: base64 === undefined ? savedUri : draftUri,
    error,
    isLoading: runningTask !== null,
    pickPhoto: (source: PhotoSource) => loadPhoto(() => photoPicker.pickPhoto(source)),
    removePhoto: () => {
      setError(null);
      setBase64(savedUri === null ? undefined : null);
    },
  };
}

export type PhotoDraft = ReturnType<typeof usePhotoDraft>;
