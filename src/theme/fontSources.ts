import Ionicons from '@expo/vector-icons/Ionicons';
import { Comfortaa_500Medium } from '@expo-google-fonts/comfortaa/500Medium';
import { Comfortaa_700Bold } from '@expo-google-fonts/comfortaa/700Bold';
import type { FontSource } from 'expo-font';
import pretendardBold from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import pretendardMedium from 'pretendard/dist/public/static/Pretendard-Medium.otf';
import { FONT_FAMILIES } from './typography';

export const FONT_SOURCES: Record<string, FontSource> = {
  ...Ionicons.font,
  [FONT_FAMILIES.latin.medium]: Comfortaa_500Medium,
  [FONT_FAMILIES.latin.bold]: Comfortaa_700Bold,
  [FONT_FAMILIES.hangul.medium]: pretendardMedium,
  [FONT_FAMILIES.hangul.bold]: pretendardBold,
};
