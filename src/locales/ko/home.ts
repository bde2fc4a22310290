import type { home as english } from '../en/home';

export const home: typeof english = {
  greeting: '{{nickname}} 님, 준비됐나요?',
  shortGreeting: '준비됐나요?',
  todaysRace: '오늘의 대결',
  duration: '20분',
  setTarget: '목표 설정',
  setNewTarget: '새 목표 설정',
  targetBeaten: '이미 넘은 목표',
  yourBest: '최고 기록',
  roundsToBeat: '넘어야 할 라운드',
  lastWorkout: '최근 운동',
  today: '오늘',
  yesterday: '어제',
  dayTrained: '{{day}}: 운동함',
  dayNotTrained: '{{day}}: 운동 없음',
  firstRace: {
    title: '첫 대결을 시작해 보세요',
    message: '20분 동안 최대한 많은 라운드를 해 보세요. {{rounds}}라운드면 승리예요.',
  },
};
