import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/ThemeContext';
import { radii, spacing } from '../theme/metrics';
import { type Tone, TONES } from '../theme/palettes';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Chip({ label, tone = 'accent', icon }: ChipProps) {
  const { text, tint } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: usePalette()[tint] }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <AppText variant="label" size={12} maxScale={1.6} color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 5,
    paddingHorizontal: 11,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
