import { useTranslation } from 'react-i18next';
import { Pressable, type PressableProps, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { VerdictChip } from '../../components/VerdictChip';
import { useIsLargeText } from '../../context/AccessibilityContext';
import { useFormatters } from '../../context/LanguageContext';
import { createStylesHook } from '../../context/ThemeContext';
import { getDayKey } from '../../domain/dates';
import type { Workout } from '../../domain/schemas';
import { useScoreLabel } from '../../hooks/useScoreLabel';
import { radii, spacing } from '../../theme/metrics';

interface WorkoutCardProps extends Omit<PressableProps, 'children' | 'style'> {
  workout: Workout;
}

/** A plain Pressable rather than a PressableCard, which would add an animated style to each row. */
export function WorkoutCard({ workout, ...pressableProps }: WorkoutCardProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const styles = useStyles();
  const getScoreLabel = useScoreLabel();
  const isLargeText = useIsLargeText();
  const day = getDayKey(workout.startedAt);
  const hasNote = Boolean(workout.note);
  const rival = `${t(`common.versusRival.${workout.rivalMode}`)} · ${workout.rivalRounds}`;
  const label = [
    formatDay(day, 'weekdayDayMonth'),
    getScoreLabel(workout),
    t(`common.verdict.${workout.verdict}`),
    rival,
    ...(workout.completed ? [] : [t('common.endedEarly')]),
    ...(hasNote ? [t('history.hasNote')] : []),
  ];
  const verdictChip = <VerdictChip verdict={workout.verdict} />;

  return (
    <Pressable
      testID="history-row"
      role="button"
      aria-label={label.join(', ')}
      style={({ pressed }) => [styles.card, pressed && styles.pressedCard]}
      {...pressableProps}
    >
      <View style={[styles.date, isLargeText && styles.largeDate]}>
        <AppText variant="header" size={19} maxScale={1.5}>
          {Number(day.slice(-2))}
        </AppText>
        <AppText variant="caption" size={12} maxScale={1.5} color="textSecondary">
          {formatDay(day, 'shortWeekday')}
        </AppText>
      </View>
      <View style={styles.texts}>
        <View style={styles.score}>
          <AppText variant="cardTitle" size={16}>
            {t('common.rounds', { count: workout.rounds })}
          </AppText>
          {workout.partialReps > 0 && (
            <AppText variant="label" color="textSecondary">
              {`+${workout.partialReps}`}
            </AppText>
          )}
          {hasNote && <Icon name="document-text-outline" size={15} color="accentText" />}
        </View>
        <AppText variant="caption" color="textSecondary">
          {rival}
        </AppText>
        {!workout.completed && (
          <AppText variant="label" size={12} color="accentText">
            {t('common.endedEarly')}
          </AppText>
        )}
        {isLargeText && verdictChip}
      </View>
      {!isLargeText && verdictChip}
    </Pressable>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.smallCard,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
    boxShadow: palette.cardShadow,
  },
  pressedCard: { backgroundColor: palette.accentTint },
  date: { width: 36, alignItems: 'center' },
  largeDate: { width: 50 },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
  score: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
}));
