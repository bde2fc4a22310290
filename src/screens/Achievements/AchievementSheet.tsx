import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AchievementBadge } from '../../components/AchievementBadge';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { useAppData } from '../../context/AppDataContext';
import type { AchievementStatus } from '../../domain/achievementStatus';
import { findWorkout } from '../../domain/history';
import { spacing } from '../../theme/metrics';
import { useAchievementTexts } from './useAchievementTexts';

interface AchievementSheetProps {
  status: AchievementStatus;
  onDismiss: () => void;
}

export function AchievementSheet({ status, onDismiss }: AchievementSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workouts = useAppData('workouts');
  const { name, description, caption, label } = useAchievementTexts(status);
  const workoutId = status.kind === 'unlocked' ? status.unlock.workoutId : null;
  const workout = workoutId === null ? undefined : findWorkout(workouts, workoutId);
  const openWorkout = (id: string) => {
    onDismiss();
    navigation.navigate('WorkoutDetail', { workoutId: id });
  };
  return (
    <Sheet
      title={status.kind === 'hidden' ? label : name}
      onDismiss={onDismiss}
      footer={
        workout && (
          <Button
            label={t('achievements.openWorkout')}
            icon="time"
            maxScale={1.5}
            onPress={() => openWorkout(workout.id)}
          />
        )
      }
    >
      <View style={styles.content}>
        <AchievementBadge status={status} size={116} />
        <AppText size={15} align="center">
          {description}
        </AppText>
        {status.kind === 'unlocked' && (
          <Chip
            label={t('achievements.unlockedOn', { date: caption })}
            tone="gold"
            icon="checkmark"
          />
        )}
        {status.kind === 'locked' && <Chip label={caption} tone="neutral" icon="lock-closed" />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.sm },
});
