import type { TFunction } from 'i18next';
import {
  compareWithRecord,
  type Gap,
  getProjectedRounds,
  getRepsToWin,
  getRivalRoundEndSec,
} from '../../domain/gauge';
import type { TapEvent } from '../../domain/schemas';
import { getRoundDurations, type Score } from '../../domain/score';
import { formatDuration } from '../../locales/formatters';

export interface Outlook {
  label: string;
  value: string;
}

export function formatGap(t: TFunction, { standing, rounds }: Gap): string {
  return t(`workout.gap.${standing}`, { rounds: rounds.toFixed(1) });
}

export function formatProjection(t: TFunction, taps: readonly TapEvent[]): Outlook | null {
  const count = getProjectedRounds(taps);
  if (count === null) return null;
  return { label: t('workout.onPaceFor'), value: t('common.rounds', { count }) };
}

export function formatRepsToWin(t: TFunction, score: Score, rivalRounds: number): Outlook {
  const count = getRepsToWin(score, rivalRounds);
  return count === 0
    ? { label: t('workout.rivalBeaten'), value: t('workout.keepGoing') }
    : { label: t('workout.toWin'), value: t('workout.moreReps', { count }) };
}

export function formatLastRound(t: TFunction, roundTimes: readonly number[]): string {
  const durationSec = getRoundDurations(roundTimes).at(-1);
  if (durationSec === undefined) return t('workout.firstRound');
  return t('workout.lastRound', { duration: formatDuration(durationSec) });
}

export function formatRivalRound(
  t: TFunction,
  round: number,
  rivalRounds: number,
  elapsedSec: number,
): string {
  const endSec = getRivalRoundEndSec(round, rivalRounds);
  if (endSec === null) return t('workout.rivalRound.none', { rounds: rivalRounds });
  const duration = formatDuration(Math.abs(endSec - elapsedSec));
  return t(`workout.rivalRound.${elapsedSec > endSec ? 'ended' : 'upcoming'}`, { round, duration });
}

export function formatRecordComparison(
  t: TFunction,
  roundTimes: readonly number[],
  recordRoundTimes: readonly number[] | null,
): string {
  const comparison = compareWithRecord(roundTimes, recordRoundTimes);
  switch (comparison.kind) {
    case 'noRecord':
      return t('workout.record.noRecord');
    case 'firstRound':
      return t('workout.record.firstRound', { duration: formatDuration(comparison.seconds) });
    case 'beyond':
      return t('workout.record.beyond', { round: comparison.round });
    default: {
      const { kind, round, seconds } = comparison;
      return t(`workout.record.${kind}`, { round, seconds });
    }
  }
}
