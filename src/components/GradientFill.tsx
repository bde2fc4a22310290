import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

interface GradientFillProps {
  colors: readonly [string, string];
  borderRadius?: number;
}

/** A diagonal gradient that fills its parent, behind the siblings that follow it. */
export function GradientFill({ colors, borderRadius }: GradientFillProps) {
  return (
    <LinearGradient
      colors={colors}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
