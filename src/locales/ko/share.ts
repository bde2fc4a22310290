import type { share as english } from '../en/share';

export const share: typeof english = {
  title: '공유 카드',
  action: '공유하기',
  format: '20분 AMRAP',
  calories: '{{calories}}kcal',
  estimated: '추정',
  estimatedWithDefaultWeight: '추정 (기본 체중)',
  showPhoto: '내 사진 표시',
  noPhoto: '프로필에 사진이 없어요',
  showCalories: '칼로리 표시',
  caloriesHint: '칼로리로 체중을 짐작할 수 있어요',
  failed: '카드를 공유하지 못했어요. 다시 시도해 주세요.',
};
