import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useAppData } from '../../context/AppDataContext';
import { useFormatters } from '../../context/LanguageContext';
import { createStylesHook } from '../../context/ThemeContext';
import { type DayKey, getWeekDays } from '../../domain/dates';
import { summarizePeriods } from '../../domain/statistics';
import { radii, spacing } from '../../theme/metrics';

export function WeekStrip({ today }: { today: DayKey }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const styles = useStyles();
  const days = summarizePeriods(useAppData('workouts'), 'day', getWeekDays(today));
  return (
    <View style={styles.strip}>
      {days.map(({ key: day, workouts }) => {
        const hasWorkout = workouts.length > 0;
        const label = t(hasWorkout ? 'home.dayTrained' : 'home.dayNotTrained', {
          day: formatDay(day, 'weekday'),
        });
        return (
          <View key={day} accessible aria-label={label} style={styles.day}>
            <View
              style={[
                styles.dot,
                day === today && styles.todayDot,
                hasWorkout && styles.workoutDot,
              ]}
            >
              {hasWorkout && <Icon name="checkmark" size={18} color="onAccent" />}
            </View>
            <AppText
              variant={day === today ? 'label' : 'caption'}
              size={12}
              maxScale={1.4}
              color={day === today ? 'accentText' : 'textSecondary'}
            >
              {formatDay(day, 'narrowWeekday')}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  strip: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  dot: {
    width: 32,
    height: 32,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.surfaceMuted,
  },
  todayDot: { borderWidth: 2, borderColor: palette.accent },
  workoutDot: { backgroundColor: palette.accent },
}));
