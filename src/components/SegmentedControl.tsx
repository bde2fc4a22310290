import { View } from 'react-native';
import { createStylesHook } from '../context/ThemeContext';
import { MIN_TARGET_SIZE, radii, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.fill, isSelected && styles.selectedFill]}>
              <AppText
                variant="label"
                align="center"
                maxScale={1.4}
                color={isSelected ? 'onAccent' : 'textSecondary'}
              >
                {option.label}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: { flexDirection: 'row', borderRadius: radii.input, backgroundColor: palette.surfaceMuted },
  segment: { flex: 1, minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, padding: 3 },
  fill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.iconTile,
  },
  selectedFill: { backgroundColor: palette.accent },
}));
