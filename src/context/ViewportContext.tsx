import { createContext, type PropsWithChildren, useState } from 'react';
import { Dimensions, type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useRequiredContext } from './useRequiredContext';

export interface Viewport {
  width: number;
  height: number;
}

/** Below this height, screens shrink their pictures so that the main action needs no scrolling. */
export const SHORT_VIEWPORT_HEIGHT = 760;

const ViewportContext = createContext<Viewport | null>(null);

/** Measures the area that screens can use, which is less than the window while a notice shows. */
export function ViewportProvider({ children }: PropsWithChildren) {
  const [viewport, setViewport] = useState<Viewport>(() => Dimensions.get('window'));
  const handleLayout = ({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    if (width !== viewport.width || height !== viewport.height) setViewport({ width, height });
  };
  return (
    <View style={styles.container} onLayout={handleLayout} testID="viewport">
      <ViewportContext value={viewport}>{children}</ViewportContext>
    </View>
  );
}

export function useViewport(): Viewport {
  return useRequiredContext(ViewportContext, 'ViewportContext');
}

export function useIsShortViewport(): boolean {
  return useViewport().height < SHORT_VIEWPORT_HEIGHT;
}

const styles = StyleSheet.create({ container: { flex: 1 } });
