import { BlurView } from 'expo-blur';
import type { PropsWithChildren } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Portal, useOverlayHost } from '../context/OverlayContext';
import { usePalette } from '../context/ThemeContext';
import { useBackHandler } from '../hooks/useBackHandler';
import { useEntranceProgress } from '../hooks/useEntranceProgress';

interface OverlayProps {
  /** Called for a tap on the backdrop, system back and the screen reader's escape gesture. */
  onDismiss: () => void;
  /** Positions `children` on the screen. */
  style: StyleProp<ViewStyle>;
}

function OverlayContent({ onDismiss, style, children }: PropsWithChildren<OverlayProps>) {
  const palette = usePalette();
  const { blurTarget } = useOverlayHost();
  const progress = useEntranceProgress({ durationMs: 180 });
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: 24 * (1 - progress.get()) }],
  }));
  useBackHandler(onDismiss);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      collapsable={false}
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      <BlurView
        intensity={30}
        tint="dark"
        blurTarget={blurTarget}
        blurMethod="dimezisBlurViewSdk31Plus"
        style={StyleSheet.absoluteFill}
      />
      <Pressable
        testID="overlay-backdrop"
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.backdrop }]}
      />
      <Animated.View style={[styles.content, style, entranceStyle]}>{children}</Animated.View>
    </KeyboardAvoidingView>
  );
}

/** The blurred layer under Dialog and Sheet. It is open for as long as it is mounted. */
export function Overlay(props: PropsWithChildren<OverlayProps>) {
  return (
    <Portal>
      <OverlayContent {...props} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
