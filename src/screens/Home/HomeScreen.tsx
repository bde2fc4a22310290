import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { Logo } from '../../components/art/Logo';
import { useAppData } from '../../context/AppDataContext';
import { useFormatters } from '../../context/LanguageContext';
import { countCodePoints } from '../../domain/text';
import { useToday } from '../../hooks/useToday';
import { useTrainee } from '../../hooks/useTrainee';
import { spacing } from '../../theme/metrics';
import { FirstRaceCard } from './FirstRaceCard';
import { LastWorkoutCard } from './LastWorkoutCard';
import { RaceCard } from './RaceCard';
import { WeekStrip } from './WeekStrip';

/** A longer nickname would wrap and push Start off a small screen. The race card shows it in full. */
const MAX_GREETING_NICKNAME_LENGTH = 10;

export function HomeScreen() {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const today = useToday();
  const { nickname } = useTrainee();
  const lastWorkout = useAppData('workouts').at(-1);
  return (
    <Screen>
      <View style={styles.header}>
        <View style={styles.greeting}>
          <AppText variant="caption" color="textSecondary" maxScale={1.5}>
            {formatDay(today, 'weekdayDayMonth')}
          </AppText>
          <AppText variant="title" role="heading">
            {countCodePoints(nickname) > MAX_GREETING_NICKNAME_LENGTH
              ? t('home.shortGreeting')
              : t('home.greeting', { nickname })}
          </AppText>
        </View>
        <Logo size={42} />
      </View>
      <WeekStrip today={today} />
      <RaceCard />
      {lastWorkout ? <LastWorkoutCard workout={lastWorkout} today={today} /> : <FirstRaceCard />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.xs },
  greeting: { flex: 1 },
});
