import { CLUTCH_DURATION_SEC, WORKOUT_DURATION_SEC } from './constants';
import { type DayKey, getDayIndex, getDayKey, getLocalTime, getWeekIndex } from './dates';
import type { RivalMode, Workout } from './schemas';

/** Called with each workout, oldest first; returns the value that this workout reaches. */
type Counter = (workout: Workout) => number;

interface Condition {
  threshold: number;
  /** True when a wrong score can meet the condition, so that an adjustment can take it back. */
  isScoreBased: boolean;
  createCounter: () => Counter;
}

function requireTotal(threshold: number, getAmount: Counter, isScoreBased: boolean): Condition {
  const createCounter = (): Counter => {
    let total = 0;
    return (workout) => (total += getAmount(workout));
  };
  return { threshold, isScoreBased, createCounter };
}

function requireWorkoutCount(threshold: number): Condition {
  return requireTotal(threshold, () => 1, false);
}

function requireRounds(threshold: number): Condition {
  return { threshold, isScoreBased: true, createCounter: () => (workout) => workout.rounds };
}

function requireResult(isMatch: (workout: Workout) => boolean): Condition {
  const countMatch: Counter = (workout) => (isMatch(workout) ? 1 : 0);
  return { threshold: 1, isScoreBased: true, createCounter: () => countMatch };
}

function requireWin(mode: RivalMode): Condition {
  return requireResult((workout) => workout.verdict === 'win' && workout.rivalMode === mode);
}

function requireStartTime(isMatch: (localTime: string) => boolean): Condition {
  const condition = requireResult((workout) => isMatch(getLocalTime(workout.startedAt)));
  return { ...condition, isScoreBased: false };
}

function requireStreak(threshold: number, getPeriodIndex: (dayKey: DayKey) => number): Condition {
  const createCounter = (): Counter => {
    // Local days can be out of order after travel, so the streak is measured in both directions.
    const periodIndexes = new Set<number>();
    return (workout) => {
      let firstIndex = getPeriodIndex(getDayKey(workout.startedAt));
      let lastIndex = firstIndex;
      periodIndexes.add(firstIndex);
      while (periodIndexes.has(firstIndex - 1)) firstIndex -= 1;
      while (periodIndexes.has(lastIndex + 1)) lastIndex += 1;
      return lastIndex - firstIndex + 1;
    };
  };
  return { threshold, isScoreBased: false, createCounter };
}

function hasClutchRound(workout: Workout): boolean {
  return (workout.roundTimes.at(-1) ?? 0) >= WORKOUT_DURATION_SEC - CLUTCH_DURATION_SEC;
}

function isOneRoundWin(workout: Workout): boolean {
  return workout.verdict === 'win' && workout.rounds === workout.rivalRounds + 1;
}

function isComebackWin({ verdict, rounds, roundTimes, rivalRounds }: Workout): boolean {
  if (verdict !== 'win' || roundTimes.length !== rounds) return false;
  const halfwayRounds = roundTimes.filter((atSec) => atSec <= WORKOUT_DURATION_SEC / 2).length;
  return halfwayRounds < rivalRounds / 2;
}

function defineVisible<Id extends string>(id: Id, condition: Condition) {
  return { id, hidden: false, ...condition };
}

function defineHidden<Id extends string>(id: Id, condition: Condition) {
  return { id, hidden: true, ...condition };
}

/** In display order. */
export const ACHIEVEMENTS = [
  defineVisible('firstWorkout', requireWorkoutCount(1)),
  defineVisible('firstBeastWin', requireWin('beast')),
  defineVisible('rounds10', requireRounds(10)),
  defineVisible('rounds15', requireRounds(15)),
  defineVisible('rounds20', requireRounds(20)),
  defineVisible('rounds25', requireRounds(25)),
  defineVisible('workouts5', requireWorkoutCount(5)),
  defineVisible('workouts25', requireWorkoutCount(25)),
  defineVisible('workouts100', requireWorkoutCount(100)),
  defineVisible('clutchRound', requireResult(hasClutchRound)),
  defineVisible('firstBestWin', requireWin('best')),
  defineVisible('firstTargetWin', requireWin('target')),
  defineVisible('streak7Days', requireStreak(7, getDayIndex)),
  defineVisible('streak4Weeks', requireStreak(4, getWeekIndex)),
  defineVisible(
    'totalRounds1000',
    requireTotal(1000, (workout) => workout.rounds, true),
  ),
  defineHidden('oneRoundWin', requireResult(isOneRoundWin)),
  defineHidden(
    'firstTie',
    requireResult((workout) => workout.verdict === 'tie'),
  ),
  defineHidden(
    'lateWorkout',
    requireStartTime((time) => time >= '22:00' || time < '04:00'),
  ),
  defineHidden(
    'earlyWorkout',
    requireStartTime((time) => time >= '04:00' && time < '06:00'),
  ),
  defineHidden('comebackWin', requireResult(isComebackWin)),
];

export type AchievementDefinition = (typeof ACHIEVEMENTS)[number];
export type AchievementId = AchievementDefinition['id'];
