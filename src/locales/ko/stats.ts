import type { stats as english } from '../en/stats';

export const stats: typeof english = {
  periodLabel: '기간',
  period: { day: '일별', month: '월별', year: '연도별' },
  metricLabel: '그래프 항목',
  metric: { rounds: '라운드', calories: '추정 칼로리' },
  earlier: '이전 기간',
  later: '다음 기간',
  workouts_one: '운동 {{value}}회',
  workouts_other: '운동 {{value}}회',
  rounds_one: '{{value}}라운드',
  rounds_other: '{{value}}라운드',
  calories: '추정\u00A0{{value}}kcal',
  noWorkouts: '운동 기록 없음',
  recent: {
    title: '최근 기록 비교',
    caption_one: '최근 {{count}}회',
    caption_other: '최근 {{count}}회',
    description: '비스트의 {{beastRounds}}라운드와 비교한 최근 기록이에요. {{scores}}.',
  },
  bests: {
    title: '개인 최고 기록',
    mostRounds: '최다 라운드',
    fastestFirstRound: '가장 빠른 첫 라운드',
    mostWorkoutsInMonth: '한 달 최다 운동',
    none: '20분을 끝까지 마치면 첫 최고 기록이 생겨요.',
  },
  activity: {
    title: '최근 {{weeks}}주',
    activeDays_one: '{{count}}일 운동',
    activeDays_other: '{{count}}일 운동',
    description: '최근 {{weeks}}주 달력: {{activeDays}}.',
    moreRounds: '라운드 많음',
    today: '오늘',
  },
  empty: {
    chart: '빈 그래프',
    title: '아직 통계가 없어요',
    hint: '첫 대결을 마치면 라운드, 추정 칼로리, 최고 기록을 볼 수 있어요.',
  },
};
