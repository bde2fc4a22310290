import type { history as english } from '../en/history';

export const history: typeof english = {
  hasNote: '메모 있음',
  empty: {
    title: '아직 운동 기록이 없어요',
    hint: '대결을 마치면 라운드별 기록이 여기에 쌓여요.',
  },
  delete: {
    title: '이 기록을 삭제할까요?',
    message:
      '{{date}}의 {{score}} 기록이에요. 삭제하면 되돌릴 수 없지만, 달성한 업적은 그대로 남아요.',
    bestWarning: '현재 나의 최고 기록이에요.',
    done: '기록을 삭제했어요',
  },
};
