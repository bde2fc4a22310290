import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/ThemeContext';

export function PageBackground({ hasCircle = true }: { hasCircle?: boolean }) {
  const palette = usePalette();
  return (
    <LinearGradient colors={palette.pageGradient} style={styles.background}>
      {hasCircle && <View style={[styles.circle, { backgroundColor: palette.pageCircle }]} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  circle: {
    position: 'absolute',
    top: -150,
    right: -150,
    width: 340,
    height: 340,
    borderRadius: 170,
  },
});
