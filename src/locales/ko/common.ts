import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'Outround',
  back: '뒤로',
  cancel: '취소',
  close: '닫기',
  delete: '삭제',
  ok: '확인',
  retry: '다시 시도',
  save: '저장',
  start: '시작',
  versus: 'VS',
  decrease: '{{label}} 줄이기',
  increase: '{{label}} 늘리기',
  endedEarly: '중도 종료',
  rounds_one: '{{count}}라운드',
  rounds_other: '{{count}}라운드',
  roundsUnit_one: '라운드',
  roundsUnit_other: '라운드',
  noBest: '아직 기록 없음',
  reps_one: '{{count}}회',
  reps_other: '{{count}}회',
  scoreWithReps: '{{rounds}} {{reps}}',
  verdict: { win: '승리', tie: '무승부', chase: '추격' },
  rivalName: { beast: '비스트', best: '나의 라이벌', target: '나의 목표' },
  versusRival: { beast: 'vs 비스트', best: 'vs 최고 기록', target: 'vs 나의 목표' },
  movement: { pullUps: '풀업', pushUps: '푸시업', squats: '스쿼트' },
  movementReps: { pullUps: '풀업 5회', pushUps: '푸시업 10회', squats: '스쿼트 15회' },
  calories: {
    estimated: '추정 kcal',
    defaultWeight: '추정 kcal\n(기본 체중)',
  },
  averageRound: '라운드 평균',
  safety: {
    title: '안전하게 운동하세요',
    notice:
      'Outround는 운동 챌린지 도구이며 의학적 조언이 아니에요. 체력에 맞게 운동하고, 통증이나 어지러움이 느껴지면 바로 멈추세요. 칼로리는 추정치이며 의학적 측정값이 아니에요.',
  },
  sharingUnavailable: '이 기기에서는 공유 기능을 쓸 수 없어요.',
  tabs: { History: '기록', Stats: '통계', Home: '홈', Achievements: '업적', Settings: '설정' },
  discard: {
    title: '저장하지 않고 나갈까요?',
    message: '변경한 내용이 사라져요.',
    confirm: '저장 안 함',
    cancel: '계속 수정',
  },
  historyFull: {
    title: '기록이 가득 찼어요',
    message:
      '운동 기록은 {{limit}}개까지 보관할 수 있어요. 백업한 뒤 기록을 삭제하면 새로 시작할 수 있어요.',
  },
  storage: {
    readError: '저장된 데이터 일부를 읽지 못했어요. 해당 데이터는 그대로 보관하고 있어요.',
    writeError:
      '최근 변경 내용이 아직 저장되지 않았어요. 앱을 닫지 말고 저장 공간을 확보한 뒤 다시 시도해 주세요.',
  },
  crash: {
    title: '문제가 생겼어요',
    message: '운동 기록은 안전하고, 진행 중인 대결도 계속되고 있어요.',
    action: 'Outround로 돌아가기',
  },
};
