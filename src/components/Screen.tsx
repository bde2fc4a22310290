import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useViewportTop } from '../context/ViewportContext';
import { spacing } from '../theme/metrics';
import { PageBackground } from './PageBackground';
import { contentColumnStyle, useBottomPadding } from './screenLayout';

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
