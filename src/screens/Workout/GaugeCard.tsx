import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { calculateGap, type Standing } from '../../domain/gauge';
import { getElapsedSeconds, isClutch, summarizeTaps } from '../../domain/session';
import { spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/palettes';
import { GaugeTracks } from './GaugeTracks';
import {
  formatGap,
  formatLastRound,
  formatProjection,
  formatRecordComparison,
  formatRepsToWin,
  formatRivalRound,
} from './gaugeTexts';
import { useRecordRoundTimes } from './useRecordRoundTimes';
import { useSession } from './useSession';
import { useWorkoutLayout } from './workoutLayout';

const STANDING_COLORS: Record<Standing, ColorName> = {
  ahead: 'successText',
  level: 'text',
  behind: 'dangerText',
};

/** Skips the render when a tap or a tick leaves its text unchanged. */
const GaugeText = memo(AppText);

function useTapSummary() {
  const taps = useSession((session) => session.taps);
  return useMemo(() => summarizeTaps(taps), [taps]);
}

function GapText() {
  const { t } = useTranslation();
  const { gapTextSize } = useWorkoutLayout();
  const rivalRounds = useSession((session) => session.rivalRounds);
  const gap = calculateGap(useTapSummary(), rivalRounds, useSession(getElapsedSeconds));
  return (
    <GaugeText
      variant="title"
      size={gapTextSize}
      maxScale={1}
      color={STANDING_COLORS[gap.standing]}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.gap}
    >
      {formatGap(t, gap)}
    </GaugeText>
  );
}

function OutlookText() {
  const { t } = useTranslation();
  const { zoom } = useWorkoutLayout();
  const taps = useSession((session) => session.taps);
  const rivalRounds = useSession((session) => session.rivalRounds);
  const outlook = useSession(isClutch)
    ? formatRepsToWin(t, summarizeTaps(taps), rivalRounds)
    : formatProjection(t, taps);
  if (!outlook) return null;
  return (
    <View>
      <GaugeText variant="caption" color="textSecondary" align="right" maxScale={1.2 * zoom}>
        {outlook.label}
      </GaugeText>
      <GaugeText variant="cardTitle" align="right" maxScale={1.1 * zoom}>
        {outlook.value}
      </GaugeText>
    </View>
  );
}

function DetailTexts() {
  const { t } = useTranslation();
  const { areDetailsStacked } = useWorkoutLayout();
  const { rounds, roundTimes } = useTapSummary();
  const rivalRounds = useSession((session) => session.rivalRounds);
  const elapsedSec = useSession(getElapsedSeconds);
  return (
    <View style={!areDetailsStacked && styles.row}>
      <GaugeText variant="caption" color="textSecondary" numberOfLines={1}>
        {formatLastRound(t, roundTimes)}
      </GaugeText>
      <GaugeText variant="caption" color="textSecondary" numberOfLines={1}>
        {formatRivalRound(t, rounds + 1, rivalRounds, elapsedSec)}
      </GaugeText>
    </View>
  );
}

function RecordText() {
  const { t } = useTranslation();
  const { roundTimes } = useTapSummary();
  const recordRoundTimes = useRecordRoundTimes();
  return (
    <GaugeText variant="label">{formatRecordComparison(t, roundTimes, recordRoundTimes)}</GaugeText>
  );
}

/** Each text selects its own values, so that neither a tap nor a tick renders the card. */
export function GaugeCard() {
  const { gap, hasDetails, hasTracks, textScale, zoom } = useWorkoutLayout();
  const isRacingBest = useSession((session) => session.rivalMode === 'best');
  const paddingStyle = {
    gap: gap / 2,
    paddingVertical: gap,
    paddingHorizontal: Math.max(spacing.md, gap + spacing.xs),
  };
  // Reserves the outlook's two lines, so that +Round keeps its size when they appear.
  const headlineHeight = 40 * Math.min(textScale, 1.15 * zoom);
  return (
    <Card testID="workout-gauge" accessible style={paddingStyle}>
      <View style={[styles.row, { minHeight: headlineHeight }]}>
        <GapText />
        <OutlookText />
      </View>
      {hasTracks && <GaugeTracks />}
      <View>
        {isRacingBest && <RecordText />}
        {hasDetails && <DetailTexts />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  gap: { flex: 1 },
});
