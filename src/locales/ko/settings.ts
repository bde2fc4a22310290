import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  profileSummary: '{{weight}}{{unit}} · 프로필 수정',
  profileSummaryWithoutWeight: '체중 미입력 · 프로필 수정',
  section: {
    appearance: '화면',
    workout: '운동 중',
    data: '내 데이터',
    about: '앱 정보',
  },
  language: { label: '언어', ko: '한국어', en: 'English', system: '시스템' },
  theme: { label: '테마', light: '라이트', dark: '다크', system: '시스템' },
  sounds: {
    label: '소리',
    description: '앱이 화면에 떠 있을 때만 울려요.\n무음 모드에서도 소리가 나요.',
  },
  vibration: '진동',
  backup: {
    label: '백업',
    last: '{{date}}에 만들었어요. 다른 곳에 보관해 주세요.',
    never: '아직 없어요. 백업해서 다른 곳에 보관해 주세요.',
    failedTitle: '백업하지 못했어요',
    unrestorable: '나중에 복원할 수 없는 백업이라 만들지 않았어요. {{cause}}',
  },
  restore: { label: '복원', description: '백업 파일로 되돌려요' },
  csv: {
    label: 'CSV 내보내기',
    description: '스프레드시트용 운동 기록',
    failedTitle: '내보내지 못했어요',
    noWorkouts: '아직 내보낼 운동 기록이 없어요. 첫 대결을 마친 뒤 다시 시도해 주세요.',
  },
  incompleteExport: {
    title: '일부 데이터가 빠져요',
    message: '읽지 못한 데이터는 파일에 담기지 않아요. 이전 백업을 지우지 말고 보관해 주세요.',
    confirm: '읽은 데이터만 공유',
  },
  exportFailed: '파일을 만들거나 공유하지 못했어요. 저장 공간을 확보한 뒤 다시 시도해 주세요.',
  deleteAll: {
    label: '모든 데이터 삭제',
    title: '모든 데이터를 삭제할까요?',
    message:
      '프로필, 사진, 설정, 업적과 {{workouts}}가 이 휴대폰에서 삭제돼요. 백업이 없으면 되돌릴 수 없어요.',
    confirm: '모두 삭제',
  },
  guide: '동작 가이드',
  privacy: {
    title: '개인정보',
    statement:
      'Outround는 계정이 없고 인터넷에 연결하지 않아요. 데이터는 카드, 백업, CSV를 직접 공유하거나 휴대폰 자체의 백업·이전 기능이 복사할 때만 앱 밖으로 나가요. 휴대폰 백업에는 운동 기록이 빠질 수 있으니 앱의 ‘백업’을 이용하세요.',
  },
  version: 'Outround {{version}}',
};
