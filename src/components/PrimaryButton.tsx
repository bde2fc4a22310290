import { ActivityIndicator, View } from 'react-native';
import { createStylesHook, usePalette } from '../context/ThemeContext';
import { radii, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';

interface PrimaryButtonProps extends Omit<PressableScaleProps, 'children'> {
  label: string;
  icon: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

/** The one main action of a screen. */
export function PrimaryButton({
  label,
  icon,
  isBusy = false,
  disabled,
  style,
  ...pressableProps
}: PrimaryButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled === true || isBusy}
      style={[styles.button, style]}
      {...pressableProps}
    >
      <GradientFill colors={palette.accentGradient} borderRadius={radii.button} />
      <AppText variant="header" color="onAccent" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.disc}>
        {isBusy ? <ActivityIndicator color={palette.onInk} /> : <Icon name={icon} color="onInk" />}
      </View>
    </PressableScale>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: 22,
    paddingRight: 10,
    borderRadius: radii.button,
    boxShadow: palette.buttonShadow,
  },
  label: { flex: 1 },
  disc: {
    width: 42,
    height: 42,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.ink,
  },
}));
