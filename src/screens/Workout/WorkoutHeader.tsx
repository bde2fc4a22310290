import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useAppActions } from '../../context/AppDataContext';
import { isClutch } from '../../domain/session';
import { MIN_TARGET_SIZE, spacing } from '../../theme/metrics';
import { useSession } from './useSession';
import { useWorkoutLayout } from './workoutLayout';

export function WorkoutHeader({ onEndEarly }: { onEndEarly: () => void }) {
  const { t } = useTranslation();
  const { setPaused } = useAppActions();
  const { isCompact, zoom } = useWorkoutLayout();
  const isPaused = useSession((session) => session.isPaused);
  const isClutchActive = useSession(isClutch);
  const rivalMode = useSession((session) => session.rivalMode);
  const rounds = useSession((session) => session.rivalRounds);
  const buttonProps = {
    isCompact: true,
    maxScale: 1.25 * zoom,
    style: { minHeight: MIN_TARGET_SIZE * zoom, minWidth: 90 * zoom },
  };
  return (
    <View style={styles.row}>
      <Button
        {...buttonProps}
        testID="workout-end"
        label={t('workout.endEarly')}
        onPress={onEndEarly}
      />
      <AppText
        variant="overline"
        role="heading"
        color="accentText"
        align="center"
        size={isClutchActive && !isCompact ? 15 : 12}
        maxScale={zoom}
        numberOfLines={2}
        style={styles.title}
      >
        {isClutchActive ? t('workout.clutch') : t(`workout.rival.${rivalMode}`, { rounds })}
      </AppText>
      <Button
        {...buttonProps}
        testID="workout-pause"
        label={t(isPaused ? 'workout.resume' : 'workout.pause')}
        icon={isPaused ? 'play' : 'pause'}
        variant={isPaused ? 'filled' : 'tinted'}
        onPress={() => setPaused(!isPaused)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
});
