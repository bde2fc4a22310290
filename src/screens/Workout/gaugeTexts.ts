import type { TFunction } from 'i18next';
import { compareWithRecord, type Gap } from '../../domain/gauge';
import { formatDuration } from '../../locales/formatters';

export function formatGap(t: TFunction, { standing, rounds }: Gap): string {
  return t(`workout.gap.${standing}`, { rounds: rounds.toFixed(1) });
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
