import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '../../components/AppText';
import {
  getProjectedRounds,
  getRepsToWin,
  getRivalRoundEndSec,
  getSessionGap,
  type Standing,
} from '../../domain/gauge';
import { getRoundDurations } from '../../domain/score';
import { getElapsedSeconds, summarizeTaps } from '../../domain/session';
import { formatDuration } from '../../locales/formatters';
import type { ColorName } from '../../theme/palettes';
import { formatGap, formatSplitComparison } from './gaugeTexts';
import { useBestRoundTimes } from './useBestRoundTimes';
import { useSession } from './useSession';
import { useWorkoutLayout } from './workoutLayout';

const STANDING_COLORS: Record<Standing, ColorName> = {
  ahead: 'successText',
  level: 'text',
  behind: 'dangerText',
};

export function GapLine() {
  const { t } = useTranslation();
  const { gapTextSize } = useWorkoutLayout();
  const gap = useSession(useShallow(getSessionGap));
  return (
    <AppText
      variant="title"
      size={gapTextSize}
      maxScale={1}
      color={STANDING_COLORS[gap.standing]}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.gap}
    >
      {formatGap(t, gap)}
    </AppText>
  );
}

function LabelledValue({ label, value }: { label: string; value: string }) {
  const { zoom } = useWorkoutLayout();
  return (
    <View>
      <AppText variant="caption" color="textSecondary" align="right" maxScale={1.2 * zoom}>
        {label}
      </AppText>
      <AppText variant="cardTitle" align="right" maxScale={1.1 * zoom}>
        {value}
      </AppText>
    </View>
  );
}

export function ProjectionLine() {
  const { t } = useTranslation();
  const count = useSession(({ taps }) => getProjectedRounds(taps));
  if (count === null) return null;
  return <LabelledValue label={t('workout.onPaceFor')} value={t('common.rounds', { count })} />;
}

export function RepsToWinLine() {
  const { t } = useTranslation();
  const count = useSession(({ taps, rivalRounds }) =>
    getRepsToWin(summarizeTaps(taps), rivalRounds),
  );
  if (count === 0) {
    return <LabelledValue label={t('workout.rivalPassed')} value={t('workout.keepGoing')} />;
  }
  return <LabelledValue label={t('workout.toWin')} value={t('workout.moreReps', { count })} />;
}

export function BestSplitLine() {
  const { t } = useTranslation();
  const roundTimes = useSession(useShallow(({ taps }) => summarizeTaps(taps).roundTimes));
  const bestRoundTimes = useBestRoundTimes();
  return <AppText variant="label">{formatSplitComparison(t, roundTimes, bestRoundTimes)}</AppText>;
}

export function LastRoundLine() {
  const { t } = useTranslation();
  const durationSec = useSession(({ taps }) =>
    getRoundDurations(summarizeTaps(taps).roundTimes).at(-1),
  );
  return (
    <AppText variant="caption" color="textSecondary" numberOfLines={1}>
      {durationSec === undefined
        ? t('workout.firstRound')
        : t('workout.lastRound', { duration: formatDuration(durationSec) })}
    </AppText>
  );
}

/** When the rival ends the round that the trainee is on. */
export function RivalRoundLine() {
  const { t } = useTranslation();
  const round = useSession(({ taps }) => summarizeTaps(taps).rounds + 1);
  const rivalRounds = useSession((session) => session.rivalRounds);
  const elapsedSec = useSession(getElapsedSeconds);
  const endSec = getRivalRoundEndSec(round, rivalRounds);
  return (
    <AppText variant="caption" color="textSecondary" numberOfLines={1}>
      {endSec === null
        ? t('workout.rivalRound.none', { rounds: rivalRounds })
        : t(`workout.rivalRound.${elapsedSec > endSec ? 'ended' : 'upcoming'}`, {
            round,
            duration: formatDuration(Math.abs(endSec - elapsedSec)),
          })}
    </AppText>
  );
}

const styles = StyleSheet.create({ gap: { flex: 1 } });
