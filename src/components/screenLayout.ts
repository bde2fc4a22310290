import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useViewport } from '../context/ViewportContext';
import { MAX_CONTENT_WIDTH, spacing } from '../theme/metrics';

/** The centred column of a screen's content. */
export const contentColumnStyle: ViewStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: spacing.lg,
};

/** The space that keeps the end of a screen's content clear of the tab bar or the home indicator. */
export function useBottomPadding(): number {
  const tabBarHeight = use(BottomTabBarHeightContext);
  const { bottom } = useSafeAreaInsets();
  return tabBarHeight === undefined ? Math.max(bottom, spacing.lg) : tabBarHeight + spacing.sm;
}

/** The width inside the padding of `contentColumnStyle`. */
export function useContentWidth(): number {
  return Math.min(useViewport().width, MAX_CONTENT_WIDTH) - 2 * spacing.lg;
}
