import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { DISABLED_OPACITY } from '../theme/metrics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE_LOSS = 0.03;
const PRESSED_OPACITY_LOSS = 0.12;

export interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
}

/** The base of most controls: a button by default, which shrinks while pressed and dims while disabled. */
export function PressableScale({
  style,
  disabled,
  role = 'button',
  ...pressableProps
}: PressableScaleProps) {
  const pressProgress = useSharedValue(0);
  const baseOpacity = disabled ? DISABLED_OPACITY : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: baseOpacity * (1 - PRESSED_OPACITY_LOSS * pressProgress.get()),
    transform: [{ scale: 1 - PRESSED_SCALE_LOSS * pressProgress.get() }],
  }));
  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      aria-disabled={disabled ?? false}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: 70 }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: 160 }))}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
