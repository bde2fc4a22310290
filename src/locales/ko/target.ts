import type { target as english } from '../en/target';

export const target: typeof english = {
  title: '목표 설정',
  rounds: '목표 라운드',
  aboveBest_one: '최고 기록보다 {{count}}라운드 많아요',
  aboveBest_other: '최고 기록보다 {{count}}라운드 많아요',
  equalToBest: '최고 기록과 같아요',
  rangeStart: '최고 {{rounds}}',
  pace: '라운드당\n승리 페이스',
  roundsToWin: '승리 기준\n라운드',
  repsToWin: '20분 동안\n총 횟수',
  hint: '바꾸기 전까지 이 목표가 라이벌이 돼요.',
  currentRival: '현재 라이벌: {{name}} · {{rounds}}',
  raceBest: '최고 기록과 대결',
  unlocked: {
    title: '라이벌 잠금 해제',
    message:
      '비스트를 이겼어요!\n새 라이벌은 최고 기록 {{rounds}}예요.\n더 높은 목표도 세울 수 있어요.',
    later: '나중에',
  },
};
