/** For effects that the app works without, such as a haptic: a rejection of `effect` is ignored. */
export function runBestEffort(effect: Promise<unknown>): void {
  effect.catch(() => undefined);
}
