import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/ThemeContext';
import { radii } from '../theme/metrics';
import { type Tone, TONES } from '../theme/palettes';
import { Icon, type IconName } from './Icon';

export function IconTile({ icon, tone = 'accent' }: { icon: IconName; tone?: Tone }) {
  const { text, tint } = TONES[tone];
  return (
    <View style={[styles.tile, { backgroundColor: usePalette()[tint] }]}>
      <Icon name={icon} size={19} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    borderRadius: radii.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
