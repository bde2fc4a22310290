import type { TFunction } from 'i18next';
import { compareSplitWithBest, type Gap } from '../../domain/gauge';
import { formatDuration } from '../../locales/formatters';

export function formatGap(t: TFunction, { standing, rounds }: Gap): string {
  return t(`workout.gap.${standing}`, { rounds: rounds.toFixed(1) });
}

export function formatSplitComparison(
  t: TFunction,
  roundTimes: readonly number[],
  bestRoundTimes: readonly number[] | null,
): string {
  const comparison = compareSplitWithBest(roundTimes, bestRoundTimes);
  switch (comparison.kind) {
    case 'noBest':
      return t('workout.bestSplit.noBest');
    case 'firstRound':
      return t('workout.bestSplit.firstRound', { duration: formatDuration(comparison.seconds) });
    case 'beyond':
      return t('workout.bestSplit.beyond', { round: comparison.round });
    default: {
      const { kind, round, seconds } = comparison;
      return t(`workout.bestSplit.${kind}`, { round, seconds });
    }
  }
}
