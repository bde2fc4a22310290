import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { getVerdictAppearance } from '../../components/verdictAppearance';
import { usePalette } from '../../context/ThemeContext';
import type { Workout } from '../../domain/schemas';
import { TONES } from '../../theme/palettes';

const COLOR_LOCATIONS = [0, 0.42, 1] as const;

export function VerdictBackground({ workout }: { workout: Workout }) {
  const palette = usePalette();
  const { tint } = TONES[getVerdictAppearance(workout).tone];
  return (
    <LinearGradient
      colors={[palette[tint], ...palette.pageGradient]}
      locations={COLOR_LOCATIONS}
      style={StyleSheet.absoluteFill}
    />
  );
}
