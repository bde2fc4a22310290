import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { Divider } from '../../components/Divider';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { RestoreDialog } from '../../components/RestoreDialog';
import { useAppActions, useAppData, useAppState } from '../../context/AppDataContext';
import { useFormatters } from '../../context/LanguageContext';
import { usePalette } from '../../context/ThemeContext';
import { getDayKey } from '../../domain/dates';
import { useBackupTexts } from '../../hooks/useBackupTexts';
import { useRestoreFlow } from '../../hooks/useRestoreFlow';
import { useToday } from '../../hooks/useToday';
import { ExportDialog } from './ExportDialog';
import { SettingsSection } from './SettingsSection';
import { useDataExport } from './useDataExport';

function TaskRow({ isBusy, ...rowProps }: ListRowProps & { isBusy: boolean }) {
  const palette = usePalette();
  const spinner = isBusy ? <ActivityIndicator color={palette.accentText} /> : undefined;
  // Without a label of its own, Android keeps "busy" as the row's description after the task ends.
  const label = [rowProps.label, rowProps.description].join(', ');
  return <ListRow aria-label={label} aria-busy={isBusy} accessory={spinner} {...rowProps} />;
}

function useLastBackupText(): string {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { lastBackupAt } = useAppData('settings');
  const currentYear = useToday().slice(0, 4);
  if (lastBackupAt === null) return t('settings.backup.never');
  const day = getDayKey(lastBackupAt);
  const date = formatDay(day, day.startsWith(currentYear) ? 'dayMonth' : 'dayMonthYear');
  return t('settings.backup.last', { date });
}

function DeleteAllDialog({ onDismiss }: { onDismiss: () => void }) {
  const { t } = useTranslation();
  const { describeWorkoutCount } = useBackupTexts();
  const { deleteAllData } = useAppActions();
  const workoutCount = useAppState((state) => state.data.workouts.length);
  return (
    <Dialog
      title={t('settings.deleteAll.title')}
      message={t('settings.deleteAll.message', { workouts: describeWorkoutCount(workoutCount) })}
      confirmLabel={t('settings.deleteAll.confirm')}
      isDestructive
      onConfirm={() => void deleteAllData()}
      onDismiss={onDismiss}
    />
  );
}

export function DataSection() {
  const { t } = useTranslation();
  const dataExport = useDataExport();
  const { runningExport, requestExport } = dataExport;
  const restoreFlow = useRestoreFlow();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const lastBackupText = useLastBackupText();
  const isBusy = runningExport !== null || restoreFlow.isReading;
  return (
    <SettingsSection title={t('settings.section.data')}>
      <TaskRow
        testID="settings-backup"
        icon="archive"
        label={t('settings.backup.label')}
        description={lastBackupText}
        isBusy={runningExport === 'backup'}
        disabled={isBusy}
        onPress={() => requestExport('backup')}
      />
      <Divider />
      <TaskRow
        testID="settings-restore"
        icon="refresh"
        label={t('settings.restore.label')}
        description={t('settings.restore.description')}
        isBusy={restoreFlow.isReading}
        disabled={isBusy}
        onPress={restoreFlow.pickBackup}
      />
      <Divider />
      <TaskRow
        testID="settings-export-csv"
        icon="grid"
        label={t('settings.csv.label')}
        description={t('settings.csv.description')}
        isBusy={runningExport === 'csv'}
        disabled={isBusy}
        onPress={() => requestExport('csv')}
      />
      <Divider />
      <ListRow
        testID="settings-delete-all"
        icon="trash"
        tone="danger"
        label={t('settings.deleteAll.label')}
        disabled={isBusy}
        onPress={() => setIsConfirmingDeletion(true)}
      />
      <RestoreDialog flow={restoreFlow} />
      <ExportDialog dataExport={dataExport} />
      {isConfirmingDeletion && <DeleteAllDialog onDismiss={() => setIsConfirmingDeletion(false)} />}
    </SettingsSection>
  );
}
