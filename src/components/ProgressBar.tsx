import { View } from 'react-native';
import { createStylesHook, usePalette } from '../context/ThemeContext';
import { radii } from '../theme/metrics';
import type { ColorName } from '../theme/palettes';

/** Decorative: the text beside it states the value. `ratio` is between 0 and 1. */
export function ProgressBar({ ratio, color = 'accent' }: { ratio: number; color?: ColorName }) {
  const styles = useStyles();
  const backgroundColor = usePalette()[color];
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${ratio * 100}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: {
    height: 9,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: palette.surfaceMuted,
  },
  fill: { flex: 1, borderRadius: radii.pill },
}));
