import type { adjust as english } from '../en/adjust';

export const adjust: typeof english = {
  title: '기록 수정',
  rounds: '라운드',
  partialReps: '추가 횟수',
  hint: '추가 횟수는 끝내지 못한 라운드에서 한 횟수예요. 승패는 완료한 라운드로 정해져요.',
  endedEarly: '중도 종료한 운동은 항상 추격이에요',
};
