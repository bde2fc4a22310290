import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Deferred } from '../../components/Deferred';
import { SegmentedControl } from '../../components/SegmentedControl';
import { contentColumnStyle, useBottomPadding } from '../../components/screenLayout';
import { useReduceMotion } from '../../context/AccessibilityContext';
import type { DayKey } from '../../domain/dates';
import { getDayRange, getRepresentativeDay } from '../../domain/periodPages';
import { type Period, type PeriodKey, PERIODS } from '../../domain/periods';
import type { Workout } from '../../domain/schemas';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme/metrics';
import { ActivityCard } from './ActivityCard';
import { PeriodCard } from './PeriodCard';
import { PersonalBestsCard } from './PersonalBestsCard';
import { RecentCard } from './RecentCard';

/** The day whose period is selected: the latest workout's, again after each change to the history. */
function useSelectedDay(workouts: readonly Workout[], today: DayKey) {
  const [selection, setSelection] = useState<{ day: DayKey; workouts: readonly Workout[] }>();
  const selectDay = useCallback((day: DayKey) => setSelection({ day, workouts }), [workouts]);
  const selectedDay =
    selection?.workouts === workouts ? selection.day : getDayRange(workouts, today).lastDay;
  return [selectedDay, selectDay] as const;
}

export function StatsContent({ workouts }: { workouts: readonly Workout[] }) {
  const { t } = useTranslation();
  const today = useToday();
  const bottomPadding = useBottomPadding();
  const isReduceMotionEnabled = useReduceMotion();
  const [period, setPeriod] = useState<Period>('day');
  const [selectedDay, selectDay] = useSelectedDay(workouts, today);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  const openMonth = useCallback(
    (month: PeriodKey) => {
      const range = { firstKey: month, lastKey: month };
      setPeriod('month');
      selectDay(getRepresentativeDay(workouts, { period: 'month', today }, range));
      scrollRef.current?.scrollTo({ y: 0, animated: !isReduceMotionEnabled });
    },
    [workouts, today, selectDay, isReduceMotionEnabled],
  );

  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={[contentColumnStyle, styles.content, { paddingBottom: bottomPadding }]}
    >
      <SegmentedControl
        label={t('stats.periodLabel')}
        options={PERIODS.map((value) => ({ value, label: t(`stats.period.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <PeriodCard
        workouts={workouts}
        period={period}
        selectedDay={selectedDay}
        today={today}
        onSelectDay={selectDay}
      />
      <RecentCard workouts={workouts} />
      <Deferred>
        <PersonalBestsCard workouts={workouts} onOpenMonth={openMonth} />
        <ActivityCard workouts={workouts} today={today} />
      </Deferred>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingTop: spacing.xs } });
