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
type ShareFile = (exportedAt: string) => Promise<string | null>;

/** Shares a backup or a CSV file, one at a time. */
export function useDataExport() {
  const { t } = useTranslation();
  const { describeCause } = useBackupTexts();
  const { clock, photoStore, sharing } = useServices();
  const { store, actions } = useAppStore();
  const { runningTask, startTask } = useExclusiveTask<ExportKind>();
  const [failure, setFailure] = useState<{ kind: ExportKind; message: string } | null>(null);

  const shareBackup: ShareFile = async (exportedAt) => {
    const { data } = store.getState();
    const photoName = data.profile?.photoUri;
    const photoBase64 = photoName ? await photoStore.readPhoto(photoName) : null;
    const settings = { ...data.settings, lastBackupAt: exportedAt };
    const text = serializeBackup({ ...data, settings }, photoBase64, exportedAt);

    const cause = findExceededLimit(text, data.workouts.length);
    if (cause) return t('settings.backup.unrestorable', { cause: describeCause(cause) });
    const fileName = `outround-backup-${getDayKey(exportedAt)}.json`;
    await sharing.shareText({ fileName, mimeType: 'application/json', text });
    actions.updateSettings({ lastBackupAt: exportedAt });
    return null;
  };

  const shareCsv: ShareFile = async (exportedAt) => {
    const { workouts, settings } = store.getState().data;
    if (workouts.length === 0) return t('settings.csv.noWorkouts');
    await sharing.shareText({
      fileName: `outround-workouts-${getDayKey(exportedAt)}.csv`,
      mimeType: 'text/csv',
      text: serializeCsv(workouts, settings.weightUnit, t),
    });
    return null;
  };

  async function shareIfAvailable(shareFile: ShareFile) {
    if (!(await sharing.isAvailable())) return t('common.sharingUnavailable');
    return shareFile(toLocalTimestamp(clock.now()));
  }

  function startExport(kind: ExportKind, shareFile: ShareFile) {
    startTask(kind, async () => {
      const message = await shareIfAvailable(shareFile).catch(() => t('settings.exportFailed'));
      if (message !== null) setFailure({ kind, message });
    });
  }

  return {
    runningExport: runningTask,
    exportBackup: () => startExport('backup', shareBackup),
    exportCsv: () => startExport('csv', shareCsv),
    failure,
    dismissFailure: () => setFailure(null),
  };
}
