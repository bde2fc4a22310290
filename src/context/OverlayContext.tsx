import { BlurTargetView } from 'expo-blur';
import {
  createContext,
  Fragment,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
  useId,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from './useRequiredContext';

interface OverlayHost {
  /** The view that a backdrop blurs on Android. */
  blurTarget: RefObject<View | null>;
  setOverlay: (id: string, content: ReactNode) => void;
  removeOverlay: (id: string) => void;
}

const OverlayContext = createContext<OverlayHost | null>(null);

/**
 * Draws dialogs and sheets above the navigator. React Native's Modal is not used: iOS cannot
 * present a picker or a share sheet while one is closing, and Android cannot blur behind it.
 */
export function OverlayProvider({ children }: PropsWithChildren) {
  const blurTarget = useRef<View>(null);
  const [overlays, setOverlays] = useState<Record<string, ReactNode>>({});
  const host = useMemo<OverlayHost>(
    () => ({
      blurTarget,
      setOverlay: (id, content) => setOverlays((current) => ({ ...current, [id]: content })),
      removeOverlay: (id) => setOverlays(({ [id]: _removed, ...remaining }) => remaining),
    }),
    [],
  );
  const entries = Object.entries(overlays);
  return (
    <OverlayContext value={host}>
      <BlurTargetView ref={blurTarget} style={styles.container}>
        {/* A view that can collapse would re-attach every screen each time aria-hidden changes. */}
        <View collapsable={false} style={styles.container} aria-hidden={entries.length > 0}>
          {children}
        </View>
      </BlurTargetView>
      {entries.map(([id, content]) => (
        <Fragment key={id}>{content}</Fragment>
      ))}
    </OverlayContext>
  );
}

export function useOverlayHost(): OverlayHost {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}

/** Renders `children` in the overlay host, outside the navigator: they cannot call useNavigation. */
export function Portal({ children }: PropsWithChildren) {
  const id = useId();
  const { setOverlay, removeOverlay } = useOverlayHost();
  useLayoutEffect(() => setOverlay(id, children), [id, children, setOverlay]);
  useLayoutEffect(() => () => removeOverlay(id), [id, removeOverlay]);
  return null;
}

const styles = StyleSheet.create({ container: { flex: 1 } });
