import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  setupTitle: '프로필 만들기',
  editTitle: '프로필 수정',
  staysOnPhone: '가입은 필요 없어요. 프로필은 이 휴대폰에 저장돼요.',
  nickname: {
    label: '닉네임',
    hint: '{{limit}}자까지 쓸 수 있고, 공유 카드에 표시돼요.',
    required: '닉네임을 입력해 주세요.',
    tooLong: '{{limit}}자 이하로 입력해 주세요.',
  },
  weight: {
    label: '체중 (선택)',
    unit: '체중 단위',
    hint: '칼로리 추정에만 써요. 비워 두면 {{weight}}{{unit}} 기준으로 계산해요.',
    outOfRange: '{{min}}~{{max}}{{unit}} 사이의 숫자를 입력해 주세요.',
  },
  photo: {
    gallery: '사진 선택',
    camera: '사진 촬영',
    remove: '사진 삭제',
    loading: '사진을 준비하고 있어요',
    denied: '카메라나 사진에 접근할 권한이 없어요. 휴대폰 설정에서 허용할 수 있어요.',
    pickFailed: '카메라나 갤러리를 열지 못했어요. 다시 시도해 주세요.',
    decodeFailed: '사진을 읽지 못했어요. 다른 사진을 골라 주세요.',
  },
  saveFailed:
    '사진을 저장하지 못했어요. 저장 공간을 확보하거나 사진을 삭제한 뒤 다시 저장해 주세요.',
};
