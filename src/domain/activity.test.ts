import { buildDailyWorkouts, buildWorkout } from '../../test/builders';
import { summarizeActivity } from './activity';

test('the days run from the Monday 15 weeks before this week to today', () => {
  const { days } = summarizeActivity([], '2027-01-06');

  expect([days[0]?.day, days.at(-1)?.day]).toEqual(['2026-09-21', '2027-01-06']);
});

test('a workout later in the current week extends the days', () => {
  expect(summarizeActivity([buildWorkout()], '2027-01-07').days.at(-1)?.day).toBe('2027-01-08');
});

test('levels follow the rounds, and any workout has at least level 1', () => {
  const workouts = buildDailyWorkouts([{ rounds: 0 }, { rounds: 8 }, { rounds: 16 }]);

  const levels = summarizeActivity(workouts, '2027-01-10').days.map(({ level }) => level);

  expect(levels.slice(-4)).toEqual([1, 2, 4, 0]);
});

test('the totals leave out older workouts and count a day once', () => {
  const workouts = ['2026-09-20T23:00', '2026-09-21T07:00', '2026-09-21T19:00'].map((time) =>
    buildWorkout({ startedAt: `${time}:00+09:00` }),
  );

  expect(summarizeActivity(workouts, '2027-01-10')).toMatchObject({
    activeDayCount: 1,
    workoutCount: 2,
    rounds: 20,
  });
});
