import { CLUTCH_DURATION_SEC, WORKOUT_DURATION_SEC } from './constants';
import { type DayKey, getDayIndex, getDayKey, getLocalTime, getWeekIndex } from './dates';
import type { RivalMode, Workout } from './schemas';

/** Called with each workout, oldest first; returns the value that this workout reaches. */
type Counter = (workout: Workout) => number;

interface Condition {
  threshold: number;
  /** True when a wrong score can meet the condition, so that an adjustment can revoke it. */
  isScoreBased: boolean;
  createCounter: () => Counter;
}

function createTotalCondition(
  threshold: number,
  getAmount: Counter,
  isScoreBased: boolean,
): Condition {
  const createCounter = (): Counter => {
    let total = 0;
    return (workout) => (total += getAmount(workout));
  };
  return { threshold, isScoreBased, createCounter };
}

function createWorkoutCountCondition(threshold: number): Condition {
  return createTotalCondition(threshold, () => 1, false);
}

function createRoundsCondition(threshold: number): Condition {
  return { threshold, isScoreBased: true, createCounter: () => (workout) => workout.rounds };
}

function createResultCondition(isMatch: (workout: Workout) => boolean): Condition {
  const countMatch: Counter = (workout) => (isMatch(workout) ? 1 : 0);
  return { threshold: 1, isScoreBased: true, createCounter: () => countMatch };
}

function createWinCondition(mode: RivalMode): Condition {
  return createResultCondition(
    (workout) => workout.verdict === 'win' && workout.rivalMode === mode,
  );
}

function createStartTimeCondition(isMatch: (localTime: string) => boolean): Condition {
  const condition = createResultCondition((workout) => isMatch(getLocalTime(workout.startedAt)));
  return { ...condition, isScoreBased: false };
}

function createStreakCondition(
  threshold: number,
  getPeriodIndex: (dayKey: DayKey) => number,
): Condition {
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

function defineVisibleAchievement<Id extends string>(id: Id, condition: Condition) {
  return { id, hidden: false, ...condition };
}

function defineHiddenAchievement<Id extends string>(id: Id, condition: Condition) {
  return { id, hidden: true, ...condition };
}

/** In display order. */
export const ACHIEVEMENTS = [
  defineVisibleAchievement('firstWorkout', createWorkoutCountCondition(1)),
  defineVisibleAchievement('firstBeastWin', createWinCondition('beast')),
  defineVisibleAchievement('rounds10', createRoundsCondition(10)),
  defineVisibleAchievement('rounds15', createRoundsCondition(15)),
  defineVisibleAchievement('rounds20', createRoundsCondition(20)),
  defineVisibleAchievement('rounds25', createRoundsCondition(25)),
  defineVisibleAchievement('workouts5', createWorkoutCountCondition(5)),
  defineVisibleAchievement('workouts25', createWorkoutCountCondition(25)),
  defineVisibleAchievement('workouts100', createWorkoutCountCondition(100)),
  defineVisibleAchievement('clutchRound', createResultCondition(hasClutchRound)),
  defineVisibleAchievement('firstBestWin', createWinCondition('best')),
  defineVisibleAchievement('firstTargetWin', createWinCondition('target')),
  defineVisibleAchievement('streak7Days', createStreakCondition(7, getDayIndex)),
  defineVisibleAchievement('streak4Weeks', createStreakCondition(4, getWeekIndex)),
  defineVisibleAchievement(
    'totalRounds1000',
    createTotalCondition(1000, (workout) => workout.rounds, true),
  ),
  defineHiddenAchievement('oneRoundWin', createResultCondition(isOneRoundWin)),
  defineHiddenAchievement(
    'firstTie',
    createResultCondition((workout) => workout.verdict === 'tie'),
  ),
  defineHiddenAchievement(
    'lateWorkout',
    createStartTimeCondition((time) => time >= '22:00' || time < '04:00'),
  ),
  defineHiddenAchievement(
    'earlyWorkout',
    createStartTimeCondition((time) => time >= '04:00' && time < '06:00'),
  ),
  defineHiddenAchievement('comebackWin', createResultCondition(isComebackWin)),
];

export type AchievementDefinition = (typeof ACHIEVEMENTS)[number];
export type AchievementId = AchievementDefinition['id'];
