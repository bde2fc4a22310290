import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PressableCard, rowCardStyle } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { VerdictChip } from '../../components/VerdictChip';
import { useIsLargeText } from '../../context/AccessibilityContext';
import { useFormatters } from '../../context/LanguageContext';
import { type DayKey, DAYS_PER_WEEK, getDayIndex, getDayKey } from '../../domain/dates';
import type { Workout } from '../../domain/schemas';
import { useScoreLabel } from '../../hooks/useScoreLabel';

function useRelativeDay(day: DayKey, today: DayKey): string {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const ageInDays = getDayIndex(today) - getDayIndex(day);
  if (ageInDays === 0) return t('home.today');
  if (ageInDays === 1) return t('home.yesterday');
  return formatDay(day, ageInDays > 0 && ageInDays < DAYS_PER_WEEK ? 'weekday' : 'dayMonthYear');
}

export function LastWorkoutCard({ workout, today }: { workout: Workout; today: DayKey }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getScoreLabel = useScoreLabel();
  const isLargeText = useIsLargeText();
  const rounds = t('common.rounds', { count: workout.rounds });
  const details = [
    useRelativeDay(getDayKey(workout.startedAt), today),
    t(`common.versusRival.${workout.rivalMode}`),
    ...(workout.completed ? [] : [t('common.endedEarly')]),
  ];
  const label = [
    t('home.lastWorkout'),
    getScoreLabel(workout),
    t(`common.verdict.${workout.verdict}`),
    ...details,
  ];
  return (
    <PressableCard
      aria-label={label.join(', ')}
      onPress={() => navigation.navigate('WorkoutDetail', { workoutId: workout.id })}
      style={rowCardStyle}
    >
      {!isLargeText && <IconTile icon="time" />}
      <View style={styles.texts}>
        <AppText variant="cardTitle">
          {workout.partialReps > 0 ? `${rounds} +${workout.partialReps}` : rounds}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {details.join(' · ')}
        </AppText>
      </View>
      <VerdictChip verdict={workout.verdict} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
