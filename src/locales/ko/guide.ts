import type { guide as english } from '../en/guide';

export const guide: typeof english = {
  progress: '동작 {{number}} / {{total}}',
  restore: '백업 복원하기',
  next: '다음 동작',
  previous: '이전 동작',
  done: '완료',
  worksYour: '운동 부위',
  area: {
    back: '등',
    biceps: '이두',
    chest: '가슴',
    shoulders: '어깨',
    triceps: '삼두',
    legs: '다리',
    glutes: '엉덩이',
  },
  standard: {
    pullUps: '팔을 쭉 펴고 매달린 뒤, 턱이 철봉을 넘을 때까지 당기세요.',
    pushUps: '몸을 일직선으로 유지하며 가슴을 바닥까지 내린 뒤, 팔을 끝까지 펴세요.',
    squats: '엉덩이를 무릎 아래까지 내린 뒤, 완전히 일어서세요.',
  },
  easier: {
    pullUps: '아직 어렵다면 밴드를 쓰거나, 점프해서 올라간 뒤 천천히 내려오세요.',
    pushUps: '아직 어렵다면 무릎을 대거나 벤치를 짚고 하세요.',
    squats: '아직 어렵다면 박스나 의자에 앉았다 일어나세요.',
  },
};
