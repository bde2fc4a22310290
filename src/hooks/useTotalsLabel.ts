import { useTranslation } from 'react-i18next';
import { useFormatters } from '../context/LanguageContext';

/** Returns a function that formats a period's totals: "9 workouts · 1,098 rounds". */
export function useTotalsLabel(): (workoutCount: number, rounds: number) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (workoutCount, rounds) =>
    [
      t('stats.workouts', { count: workoutCount, value: formatNumber(workoutCount) }),
      t('stats.rounds', { count: rounds, value: formatNumber(rounds) }),
    ].join(' · ');
}
