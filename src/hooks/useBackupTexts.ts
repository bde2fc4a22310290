import { useTranslation } from 'react-i18next';
import { useFormatters } from '../context/LanguageContext';
import { MAX_WORKOUT_COUNT } from '../domain/constants';
import { MAX_BACKUP_MEGABYTES, type RefusalCause } from '../storage/backup';

export function useBackupTexts() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  function describeWorkoutCount(count: number): string {
    return t('backup.workouts', { count, total: formatNumber(count) });
  }

  function describeCause(cause: RefusalCause | { kind: 'unreadable' }): string {
    switch (cause.kind) {
      case 'tooLarge':
        return t('backup.cause.tooLarge', { limit: MAX_BACKUP_MEGABYTES });
      case 'tooManyWorkouts':
        return t('backup.cause.tooManyWorkouts', { limit: formatNumber(MAX_WORKOUT_COUNT) });
      case 'duplicateId':
        return t('backup.cause.duplicateId', { number: formatNumber(cause.workoutNumber) });
      case 'invalidWorkout': {
        const number = formatNumber(cause.workoutNumber);
        if (cause.field === null) return t('backup.cause.invalidWorkout', { number });
        const field = t(`backup.workoutField.${cause.field}`);
        return t('backup.cause.invalidWorkoutField', { number, field });
      }
      case 'invalidSection': {
        // The key as it is spelled in the file, for a trainee who repairs the file by hand.
        const name = t(`backup.section.${cause.section}`);
        const section = cause.field === null ? name : `${name} (${cause.field})`;
        return t('backup.cause.invalidSection', { section });
      }
      default:
        return t(`backup.cause.${cause.kind}`);
    }
  }

  return { describeWorkoutCount, describeCause };
}
