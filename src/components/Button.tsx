import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../context/ThemeContext';
import { MIN_TARGET_SIZE, radii, spacing } from '../theme/metrics';
import type { ColorName } from '../theme/palettes';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';

const VARIANTS = {
  tinted: { text: 'text', fill: 'accentTint', border: 'border' },
  filled: { text: 'onAccent', fill: 'accent', border: 'accent' },
  danger: { text: 'onDanger', fill: 'danger', border: 'danger' },
  dangerTinted: { text: 'dangerText', fill: 'dangerTint', border: 'dangerTint' },
  plain: { text: 'textSecondary', fill: null, border: null },
} as const satisfies Record<string, Record<string, ColorName | null>>;

export interface ButtonProps extends Omit<PressableScaleProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Limits the system text scale where the layout cannot grow. */
  maxScale?: number;
}

export function Button({
  label,
  icon,
  variant = 'tinted',
  isCompact = false,
  isBusy = false,
  maxScale,
  disabled,
  style,
  ...pressableProps
}: ButtonProps) {
  const palette = usePalette();
  const { text, fill, border } = VARIANTS[variant];
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled === true || isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: palette[fill], borderColor: palette[border], borderWidth: 1 },
        style,
      ]}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator color={palette[text]} />}
      {icon && !isBusy && <Icon name={icon} size={isCompact ? 16 : 18} color={text} />}
      <AppText
        variant={isCompact ? 'label' : 'cardTitle'}
        color={text}
        align="center"
        maxScale={maxScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
  },
  compact: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    gap: 6,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1 },
});
