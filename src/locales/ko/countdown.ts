import type { countdown as english } from '../en/countdown';

export const countdown: typeof english = {
  title: '철봉 앞에서 준비하세요',
  startsIn_one: '{{count}}초 뒤 시작',
  startsIn_other: '{{count}}초 뒤 시작',
  best: '최고 {{score}}',
  winningPace: '라운드당 {{pace}} 페이스면 승리',
  safety: '체력에 맞게 운동하세요.\n통증이나 어지러움이 느껴지면 멈추세요.',
};
