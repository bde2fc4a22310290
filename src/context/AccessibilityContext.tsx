import { createContext, type PropsWithChildren, use } from 'react';
import { ReducedMotionConfig, ReduceMotion } from 'react-native-reanimated';
import { useObservable, useServices } from './ServicesContext';

const ReduceMotionContext = createContext(false);

/** Provide 1 to make a subtree independent of the system text size, as the share card is. */
export const FontScaleContext = createContext(1);

/** Above this text scale, side-by-side layouts stack. */
const LARGE_TEXT_SCALE = 1.3;

/** Under Reduce Motion, every Reanimated animation jumps to its end state. */
export function AccessibilityProvider({ children }: PropsWithChildren) {
  const { accessibility } = useServices();
  const isReduceMotionEnabled = useObservable(accessibility.isReduceMotionEnabled);
  const fontScale = useObservable(accessibility.fontScale);
  return (
    <ReduceMotionContext value={isReduceMotionEnabled}>
      {isReduceMotionEnabled && <ReducedMotionConfig mode={ReduceMotion.Always} />}
      <FontScaleContext value={fontScale}>{children}</FontScaleContext>
    </ReduceMotionContext>
  );
}

/** For motion that Reanimated does not drive, or that has no meaningful end state. */
export function useReduceMotion(): boolean {
  return use(ReduceMotionContext);
}

export function useFontScale(): number {
  return use(FontScaleContext);
}

export function useIsLargeText(): boolean {
  return useFontScale() > LARGE_TEXT_SCALE;
}
