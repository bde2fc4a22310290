import { useState } from 'react';
import { useAppActions } from '../context/AppDataContext';
import { useServices } from '../context/ServicesContext';
import { runBestEffort } from '../services/bestEffort';
import type { FilePickerService, PickedFile } from '../services/filePicker';
import { type Backup, MAX_BACKUP_BYTES, parseBackup, type RefusalCause } from '../storage/backup';
import { useExclusiveTask } from './useExclusiveTask';

type RestoreStep =
  | { name: 'idle' }
  | { name: 'confirming'; backup: Backup }
  | { name: 'refused'; cause: RefusalCause | { kind: 'unreadable' } }
  | { name: 'failed' };

export interface RestoreSummary {
  workoutCount: number;
  isPhotoDropped: boolean;
}

const IDLE_STEP: RestoreStep = { name: 'idle' };

async function readBackupFile(file: PickedFile): Promise<RestoreStep> {
  if ((file.sizeBytes ?? 0) > MAX_BACKUP_BYTES)
    return { name: 'refused', cause: { kind: 'tooLarge' } };
  const result = parseBackup(await file.readBytes());
  return result.isValid
    ? { name: 'confirming', backup: result.backup }
    : { name: 'refused', cause: result.cause };
}

async function pickBackupFile(filePicker: FilePickerService): Promise<RestoreStep> {
  try {
    const file = await filePicker.pickFile();
    if (!file) return IDLE_STEP;
    return await readBackupFile(file).finally(() => runBestEffort(file.releaseFile()));
  } catch {
    return { name: 'refused', cause: { kind: 'unreadable' } };
  }
}

/** The steps from picking a backup to restoring it. RestoreDialog shows them. */
export function useRestoreFlow() {
  const { filePicker, photoPicker } = useServices();
  const actions = useAppActions();
  const [step, setStep] = useState(IDLE_STEP);
  const { runningTask, startTask } = useExclusiveTask<'read' | 'restore'>();

  async function restoreBackup(
    { data, photoDataUri }: Backup,
    onStored: (summary: RestoreSummary) => void,
  ) {
    const photoBase64 =
      photoDataUri === null ? null : await photoPicker.encodePhoto(photoDataUri).catch(() => null);
    let isStored: boolean;
    try {
      isStored = await actions.restoreData(data, photoBase64);
    } catch {
      setStep({ name: 'failed' });
      return;
    }
    setStep(IDLE_STEP);
    // Otherwise the data is in memory only, and the storage notice offers the retry.
    if (isStored) {
      onStored({
        workoutCount: data.workouts.length,
        isPhotoDropped: photoDataUri !== null && photoBase64 === null,
      });
    }
  }

  return {
    step,
    isReading: runningTask === 'read',
    isRestoring: runningTask === 'restore',
    pickBackup: () => startTask('read', async () => setStep(await pickBackupFile(filePicker))),
    confirmRestore: (backup: Backup, onStored: (summary: RestoreSummary) => void) =>
      startTask('restore', () => restoreBackup(backup, onStored)),
    dismissStep: () => setStep(IDLE_STEP),
  };
}

export type RestoreFlow = ReturnType<typeof useRestoreFlow>;
