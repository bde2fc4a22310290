import { useTranslation } from 'react-i18next';
import { useAppActions } from '../context/AppDataContext';
import { useFormatters } from '../context/LanguageContext';
import { useServices } from '../context/ServicesContext';
import type { Workout } from '../domain/schemas';
import { useBestWorkout } from '../hooks/useBestWorkout';
import { useScoreLabel } from '../hooks/useScoreLabel';
import { AppText } from './AppText';
import { Dialog } from './Dialog';

interface DeleteWorkoutDialogProps {
  workout: Workout;
  /** Called after a cancellation and after a deletion. */
  onDismiss: () => void;
  onDeleted?: () => void;
}

export function DeleteWorkoutDialog({ workout, onDismiss, onDeleted }: DeleteWorkoutDialogProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { accessibility } = useServices();
  const { deleteWorkout } = useAppActions();
  const getScoreLabel = useScoreLabel();
  const isBest = useBestWorkout()?.id === workout.id;

  const confirmDeletion = () => {
    deleteWorkout(workout.id);
    accessibility.announce(t('history.delete.done'));
    onDismiss();
    onDeleted?.();
  };

  return (
    <Dialog
      title={t('history.delete.title')}
      message={t('history.delete.message', {
        score: getScoreLabel(workout),
        date: formatDate(workout.startedAt, 'dayMonthYear'),
      })}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={confirmDeletion}
      onDismiss={onDismiss}
    >
      {isBest && (
        <AppText variant="label" color="goldText" align="center">
          {t('history.delete.bestWarning')}
        </AppText>
      )}
    </Dialog>
  );
}
