import memoize from 'lodash/memoize';
import { createContext, type PropsWithChildren, use, useEffect } from 'react';
import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { lightPalette, type Palette, PALETTES } from '../theme/palettes';
import { useAppState } from './AppDataContext';
import { useObservable, useServices } from './ServicesContext';

/** Provide another palette to restyle a subtree, as clutch and the share card do. */
export const PaletteContext = createContext<Palette>(lightPalette);

export function ThemeProvider({ children }: PropsWithChildren) {
  const { appearance } = useServices();
  const theme = useAppState((state) => state.data.settings.theme);
  const systemScheme = useObservable(appearance.systemColorScheme);
  const palette = PALETTES[theme === 'system' ? systemScheme : theme];

  useEffect(() => appearance.applyTheme(theme), [appearance, theme]);
  useEffect(() => appearance.setBackgroundColor(palette.pageGradient[0]), [appearance, palette]);

  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export function usePalette(): Palette {
  return use(PaletteContext);
}

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a hook for the style sheet that `defineStyles` builds, once for each palette. */
export function createStylesHook<Styles extends NamedStyles>(
  defineStyles: (palette: Palette) => Styles,
): () => Styles {
  const getStyles = memoize((palette: Palette) => StyleSheet.create(defineStyles(palette)));
  return function useStyles() {
    return getStyles(usePalette());
  };
}
