import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ScoreText } from '../../components/ScoreText';
import { VerdictChip } from '../../components/VerdictChip';
import { useFormatters } from '../../context/LanguageContext';
import type { Workout } from '../../domain/schemas';
import { formatDuration } from '../../locales/formatters';
import { spacing } from '../../theme/metrics';

export function ScoreSummary({ workout, isBest }: { workout: Workout; isBest: boolean }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { startedAt, completed, adjusted = false, pausedSec = 0 } = workout;
  const wasPaused = pausedSec > 0;
  const caption = [
    t('common.roundsUnit', { count: workout.rounds }),
    t(`common.versusRival.${workout.rivalMode}`),
    workout.rivalRounds,
  ];
  return (
    <View style={styles.summary}>
      <View style={styles.scoreRow}>
        <ScoreText score={workout} size={60} />
        <VerdictChip verdict={workout.verdict} />
      </View>
      <AppText variant="label" size={14}>
        {caption.join(' · ')}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t('detail.startedAt', {
          date: formatDate(startedAt, 'dayMonthYear'),
          time: formatTime(startedAt),
        })}
      </AppText>
      {(isBest || !completed || wasPaused || adjusted) && (
        <View style={styles.marks}>
          {isBest && <Chip icon="trophy" tone="gold" label={t('detail.personalBest')} />}
          {!completed && (
            <Chip
              icon="stop-circle"
              label={t('detail.endedEarlyAfter', { time: formatDuration(workout.durationSec) })}
            />
          )}
          {wasPaused && (
            <Chip
              icon="pause"
              tone="neutral"
              label={t('detail.pausedFor', { time: formatDuration(pausedSec) })}
            />
          )}
          {adjusted && <Chip icon="create" tone="neutral" label={t('detail.adjusted')} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  scoreRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.sm },
});
