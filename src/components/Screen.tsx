import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useViewportTop } from '../context/ViewportContext';
import { MAX_CONTENT_WIDTH, spacing } from '../theme/metrics';
import { PageBackground } from './PageBackground';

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

interface ScreenProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Replaces the default page background. */
  background?: ReactNode;
  /** False when `children` is a list or pager that scrolls, and pads, itself. */
  isScrollable?: boolean;
}

export function Screen({
  header,
  footer,
  background = <PageBackground />,
  isScrollable = true,
  children,
}: PropsWithChildren<ScreenProps>) {
  const { top, left, right } = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const safeAreaStyle = {
    paddingTop: Math.max(top, spacing.md),
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View style={[styles.container, safeAreaStyle]}>
      {background}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={useViewportTop()}
        style={styles.container}
      >
        {header && <View style={contentColumnStyle}>{header}</View>}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              contentColumnStyle,
              styles.content,
              { paddingBottom: footer ? spacing.lg : bottomPadding },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && (
          <View style={[contentColumnStyle, styles.footer, { paddingBottom: bottomPadding }]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingTop: spacing.sm },
});
