import { useNavigation } from '@react-navigation/native';
import { Fragment, memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Divider } from '../../components/Divider';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../context/LanguageContext';
import type { PeriodKey } from '../../domain/periods';
import type { Workout } from '../../domain/schemas';
import { findPersonalBests, type PersonalBests } from '../../domain/statistics';
import { useScoreLabel } from '../../hooks/useScoreLabel';
import { formatDuration, formatScore } from '../../locales/formatters';
import { spacing } from '../../theme/metrics';

interface PersonalBestsCardProps {
  workouts: readonly Workout[];
  onOpenMonth: (month: PeriodKey) => void;
}

interface BestRow {
  name: keyof PersonalBests;
  icon: IconName;
  value: string;
  /** Replaces `value` for screen readers. */
  spokenValue?: string;
  date: string;
  onPress: () => void;
}

function useBestRows({ workouts, onOpenMonth }: PersonalBestsCardProps): BestRow[] {
  const navigation = useNavigation();
  const { formatDate, formatDay, formatNumber } = useFormatters();
  const getScoreLabel = useScoreLabel();
  const { mostRounds, fastestFirstRound, mostWorkoutsInMonth } = useMemo(
    () => findPersonalBests(workouts),
    [workouts],
  );
  const getWorkoutLink = ({ id, startedAt }: Workout) => ({
    date: formatDate(startedAt, 'dayMonthYear'),
    onPress: () => navigation.navigate('WorkoutDetail', { workoutId: id }),
  });
  const rows: (BestRow | undefined)[] = [
    mostRounds && {
      name: 'mostRounds',
      icon: 'trophy',
      value: formatScore(mostRounds),
      spokenValue: getScoreLabel(mostRounds),
      ...getWorkoutLink(mostRounds),
    },
    fastestFirstRound && {
      name: 'fastestFirstRound',
      icon: 'flash',
      value: formatDuration(fastestFirstRound.durationSec),
      ...getWorkoutLink(fastestFirstRound.workout),
    },
    mostWorkoutsInMonth && {
      name: 'mostWorkoutsInMonth',
      icon: 'calendar',
      value: formatNumber(mostWorkoutsInMonth.workoutCount),
      date: formatDay(mostWorkoutsInMonth.month, 'monthYear'),
      onPress: () => onOpenMonth(mostWorkoutsInMonth.month),
    },
  ];
  return rows.filter((row) => row !== undefined);
}

export const PersonalBestsCard = memo(function PersonalBestsCard(props: PersonalBestsCardProps) {
  const { t } = useTranslation();
  const rows = useBestRows(props);
  return (
    <Card style={rows.length > 0 && styles.cardWithRows}>
      <CardHeader title={t('stats.bests.title')} />
      {rows.length === 0 && <AppText color="textSecondary">{t('stats.bests.none')}</AppText>}
      {rows.map(({ name, icon, value, spokenValue = value, date, onPress }) => (
        <Fragment key={name}>
          <Divider />
          <ListRow
            icon={icon}
            label={t(`stats.bests.${name}`)}
            description={date}
            value={
              <AppText variant="header" size={18}>
                {value}
              </AppText>
            }
            aria-label={[t(`stats.bests.${name}`), spokenValue, date].join(', ')}
            onPress={onPress}
          />
        </Fragment>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({ cardWithRows: { paddingBottom: spacing.xs } });
