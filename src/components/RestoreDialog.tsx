import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppState } from '../context/AppDataContext';
import { useFormatters } from '../context/LanguageContext';
import { useOverlayHost } from '../context/OverlayContext';
import { createStylesHook } from '../context/ThemeContext';
import { useBackupTexts } from '../hooks/useBackupTexts';
import type { RestoreFlow, RestoreSummary } from '../hooks/useRestoreFlow';
import type { Backup } from '../storage/backup';
import { radii, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { Icon } from './Icon';

const RESTORED_OVERLAY_ID = 'backup-restored';
const EMBLEM_SIZE = 48;

function RestoredDialog({ workoutCount, isPhotoDropped }: RestoreSummary) {
  const { t } = useTranslation();
  const { describeWorkoutCount } = useBackupTexts();
  const { removeOverlay } = useOverlayHost();
  return (
    <Dialog
      emblem={<Icon name="checkmark-circle" size={EMBLEM_SIZE} color="successText" />}
      title={t('backup.restored.title')}
      message={t(`backup.restored.${isPhotoDropped ? 'messageWithoutPhoto' : 'message'}`, {
        workouts: describeWorkoutCount(workoutCount),
      })}
      onDismiss={() => removeOverlay(RESTORED_OVERLAY_ID)}
    />
  );
}

function BackupComparison({ backup }: { backup: Backup }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { describeWorkoutCount } = useBackupTexts();
  const currentCount = useAppState((state) => state.data.workouts.length);
  const date = formatDate(backup.exportedAt, 'dayMonthYear');
  const rows = [
    { label: t('backup.confirm.incoming', { date }), count: backup.data.workouts.length },
    { label: t('backup.confirm.current'), count: currentCount },
  ];
  return (
    <View style={styles.comparison}>
      {rows.map(({ label, count }) => (
        <View key={label} accessible style={styles.row}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="label">{describeWorkoutCount(count)}</AppText>
        </View>
      ))}
    </View>
  );
}

/** Shows the current step of `flow`, and nothing while it is idle. */
export function RestoreDialog({ flow }: { flow: RestoreFlow }) {
  const { t } = useTranslation();
  const { describeCause } = useBackupTexts();
  const { setOverlay } = useOverlayHost();
  const { step } = flow;
  const errorEmblem = <Icon name="alert-circle" size={EMBLEM_SIZE} color="dangerText" />;

  // The overlay host owns this dialog, because a restore from the guide unmounts every screen.
  const showRestoredDialog = (summary: RestoreSummary) =>
    setOverlay(RESTORED_OVERLAY_ID, <RestoredDialog {...summary} />);

  switch (step.name) {
    case 'idle':
      return null;
    case 'confirming':
      return (
        <Dialog
          title={t('backup.confirm.title')}
          message={t('backup.confirm.message')}
          confirmLabel={t('backup.confirm.action')}
          isBusy={flow.isRestoring}
          onConfirm={() => flow.confirmRestore(step.backup, showRestoredDialog)}
          onDismiss={flow.dismissStep}
        >
          <BackupComparison backup={step.backup} />
        </Dialog>
      );
    case 'refused':
      return (
        <Dialog
          emblem={errorEmblem}
          title={t('backup.refused.title')}
          message={describeCause(step.cause)}
          onDismiss={flow.dismissStep}
        >
          <AppText variant="label" align="center">
            {t('backup.refused.unchanged')}
          </AppText>
        </Dialog>
      );
    case 'failed':
      return (
        <Dialog
          emblem={errorEmblem}
          title={t('backup.failed.title')}
          message={t('backup.failed.message')}
          onDismiss={flow.dismissStep}
        />
      );
  }
}

const useStyles = createStylesHook((palette) => ({
  comparison: {
    gap: spacing.md,
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: palette.surfaceMuted,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
