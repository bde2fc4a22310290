import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../context/LanguageContext';
import type { Period, PeriodKey } from '../../domain/periods';
import type { PeriodSummary } from '../../domain/statistics';
import { useTotalsLabel } from '../../hooks/useTotalsLabel';
import type { DateStyle } from '../../locales/formatters';
import type { Metric } from './MetricSwitch';

const TITLE_STYLES: Record<Period, DateStyle> = {
  day: 'dayMonthYear',
  month: 'monthYear',
  year: 'year',
};

/** Returns a function that formats one period's figures, with `metric` as the main one. */
export function usePeriodTexts(period: Period, metric: Metric) {
  const { t } = useTranslation();
  const { formatDay, formatNumber } = useFormatters();
  const getTotalsLabel = useTotalsLabel();
  const getAxisLabel = (key: PeriodKey) => {
    if (period === 'year') return key;
    return formatDay(key, period === 'day' ? 'shortWeekday' : 'month');
  };

  return (summary: PeriodSummary) => {
    const workoutCount = summary.workouts.length;
    const title = formatDay(summary.key, TITLE_STYLES[period]);
    const totals = getTotalsLabel(workoutCount, summary.rounds);
    const calories = t('stats.calories', { value: formatNumber(Math.round(summary.calories)) });
    const workouts = t('stats.workouts', {
      count: workoutCount,
      value: formatNumber(workoutCount),
    });
    const details = metric === 'rounds' ? `${workouts} · ${calories}` : totals;
    return {
      title,
      label: getAxisLabel(summary.key),
      valueText: formatNumber(Math.round(summary[metric])),
      unit:
        metric === 'rounds'
          ? t('common.roundsUnit', { count: summary.rounds })
          : t('common.calories.estimated'),
      details: workoutCount > 0 ? details : t('stats.noWorkouts'),
      description: `${title}: ${workoutCount > 0 ? `${totals} · ${calories}` : t('stats.noWorkouts')}`,
    };
  };
}
