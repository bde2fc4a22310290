import { createContext, type PropsWithChildren, use, useState } from 'react';
import { Dimensions, type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useRequiredContext } from './useRequiredContext';

export interface Viewport {
  width: number;
  height: number;
}

/** Below this height, screens shrink their pictures so that the main action needs no scrolling. */
export const SHORT_VIEWPORT_HEIGHT = 760;

const ViewportContext = createContext<Viewport | null>(null);

const ViewportTopContext = createContext(0);

/** Measures the area that screens can use, which is less than the window while a notice shows. */
export function ViewportProvider({ children }: PropsWithChildren) {
  const [viewport, setViewport] = useState<Viewport>(() => Dimensions.get('window'));
  const [top, setTop] = useState(0);
  const handleLayout = ({ nativeEvent }: LayoutChangeEvent) => {
    const { y, width, height } = nativeEvent.layout;
    setTop(y);
    if (width !== viewport.width || height !== viewport.height) setViewport({ width, height });
  };
  return (
    <View style={styles.container} onLayout={handleLayout} testID="viewport">
      <ViewportContext value={viewport}>
        <ViewportTopContext value={top}>{children}</ViewportTopContext>
      </ViewportContext>
    </View>
  );
}

export function useViewport(): Viewport {
  return useRequiredContext(ViewportContext, 'ViewportContext');
}

/** The distance from the top of the window: the height of the notice, if one shows. */
export function useViewportTop(): number {
  return use(ViewportTopContext);
}

export function useIsShortViewport(): boolean {
  return useViewport().height < SHORT_VIEWPORT_HEIGHT;
}

const styles = StyleSheet.create({ container: { flex: 1 } });
