import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../context/AccessibilityContext';
import { analyzePacing, type PacingTrend, type RoundRange } from '../domain/pacing';
import type { Workout } from '../domain/schemas';
import { formatDuration } from '../locales/formatters';
import { AppText } from './AppText';
import { Card, rowCardStyle } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

const TREND_ICONS: Record<PacingTrend, IconName> = {
  faster: 'trending-up',
  even: 'pulse',
  slower: 'speedometer',
};

function formatRoundRange({ firstRound, lastRound }: RoundRange): string {
  return firstRound === lastRound ? String(firstRound) : `${firstRound}–${lastRound}`;
}

/** One sentence on how the pace changed. Renders nothing when the splits allow no comparison. */
export function PacingNote({ workout }: { workout: Workout }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const pacing = analyzePacing(workout.roundTimes);
  if (!pacing) return null;

  const { firstHalf, secondHalf, trend, differenceSec } = pacing;
  return (
    <Card accessible style={rowCardStyle}>
      {!isLargeText && <IconTile icon={TREND_ICONS[trend]} />}
      <View style={styles.texts}>
        <AppText variant="label" size={14}>
          {t(`pacing.title.${trend}`)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`pacing.${trend}`, {
            count: firstHalf.lastRound,
            first: formatRoundRange(firstHalf),
            second: formatRoundRange(secondHalf),
            firstTime: formatDuration(firstHalf.averageSec),
            secondTime: formatDuration(secondHalf.averageSec),
            seconds: differenceSec,
          })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
});
