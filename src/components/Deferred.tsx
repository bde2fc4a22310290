import { type PropsWithChildren, useDeferredValue } from 'react';

/** False in the first render, and true from an interruptible render that follows its first frame. */
export function useIsPastFirstFrame(): boolean {
  return useDeferredValue(true, false);
}

/** For content that starts out of view: it mounts after the first frame, which then shows sooner. */
export function Deferred({ children }: PropsWithChildren) {
  return useIsPastFirstFrame() ? children : null;
}
