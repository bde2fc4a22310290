import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../context/AppDataContext';
import { useServices } from '../../context/ServicesContext';
import { getDayKey, toLocalTimestamp } from '../../domain/dates';
import { useBackupTexts } from '../../hooks/useBackupTexts';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { findExceededLimit, serializeBackup } from '../../storage/backup';
import { serializeCsv } from '../../storage/csv';

type ExportKind = 'backup' | 'csv';

/** Resolves to the reason why nothing was shared, or to null once the share sheet has closed. */
type ShareFile = (fileSuffix: string, exportedAt: string) => Promise<string | null>;

/** Shares a backup or a CSV file, one at a time. */
export function useDataExport() {
  const { t } = useTranslation();
  const { describeCause } = useBackupTexts();
  const { clock, photoStore, sharing } = useServices();
  const { store, actions } = useAppStore();
  const { runningTask, startTask } = useExclusiveTask<ExportKind>();
  const [incompleteExport, setIncompleteExport] = useState<ExportKind | null>(null);
  const [failure, setFailure] = useState<{ kind: ExportKind; message: string } | null>(null);

  const shareBackup: ShareFile = async (fileSuffix, exportedAt) => {
    const { data, hasReadError } = store.getState();
    const photoName = data.profile?.photoUri;
    const photoBase64 = photoName ? await photoStore.readPhoto(photoName) : null;
    const lastBackupAt = hasReadError ? data.settings.lastBackupAt : exportedAt;
    const settings = { ...data.settings, lastBackupAt };
    const text = serializeBackup({ ...data, settings }, photoBase64, exportedAt);

    const cause = findExceededLimit(text, data.workouts.length);
    if (cause) return t('settings.backup.unrestorable', { cause: describeCause(cause) });
    const fileName = `outround-backup-${fileSuffix}.json`;
    await sharing.shareText({ fileName, mimeType: 'application/json', text });
    actions.updateSettings({ lastBackupAt });
    return null;
  };

  const shareCsv: ShareFile = async (fileSuffix) => {
    const { workouts, settings } = store.getState().data;
    if (workouts.length === 0) return t('settings.csv.noWorkouts');
    await sharing.shareText({
      fileName: `outround-workouts-${fileSuffix}.csv`,
      mimeType: 'text/csv',
      text: serializeCsv(workouts, settings.weightUnit, t),
    });
    return null;
  };

  async function shareIfAvailable(kind: ExportKind) {
    if (!(await sharing.isAvailable())) return t('common.sharingUnavailable');
    const exportedAt = toLocalTimestamp(clock.now());
    // An incomplete file must not replace a complete one of the same day.
    const fileSuffix = getDayKey(exportedAt) + (store.getState().hasReadError ? '-incomplete' : '');
    return (kind === 'backup' ? shareBackup : shareCsv)(fileSuffix, exportedAt);
  }

  function startExport(kind: ExportKind) {
    setIncompleteExport(null);
    startTask(kind, async () => {
      const message = await shareIfAvailable(kind).catch(() => t('settings.exportFailed'));
      if (message !== null) setFailure({ kind, message });
    });
  }

  /** Reads storage again after a read error, and asks for confirmation if data is still missing. */
  async function requestExport(kind: ExportKind) {
    if (store.getState().hasReadError) await actions.loadState();
    if (store.getState().hasReadError) setIncompleteExport(kind);
    else startExport(kind);
  }

  return {
    runningExport: runningTask,
    requestExport: (kind: ExportKind) => void requestExport(kind),
    incompleteExport,
    confirmIncompleteExport: startExport,
    dismissIncompleteExport: () => setIncompleteExport(null),
    failure,
    dismissFailure: () => setFailure(null),
  };
}

export type DataExport = ReturnType<typeof useDataExport>;
