import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { useAppActions } from '../../context/AppDataContext';
import { MIN_TARGET_SIZE, spacing } from '../../theme/metrics';
import { useSession } from './useSession';
import { useWorkoutLayout } from './workoutLayout';

export function UndoButton() {
  const { t } = useTranslation();
  const { undoTap } = useAppActions();
  const { isCompact, isUndoInline, zoom } = useWorkoutLayout();
  const hasTaps = useSession((session) => session.taps.length > 0);
  return (
    <Button
      testID="workout-undo"
      label={t('workout.undo')}
      icon="arrow-undo"
      isCompact={isCompact}
      disabled={!hasTaps}
      onPress={undoTap}
      style={isUndoInline ? styles.inline : { minHeight: isCompact ? MIN_TARGET_SIZE : 52 * zoom }}
    />
  );
}

const styles = StyleSheet.create({
  inline: { width: 64, flexDirection: 'column', gap: 2, paddingHorizontal: spacing.xs },
});
