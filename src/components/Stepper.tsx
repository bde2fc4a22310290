import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, Pressable, View } from 'react-native';
import { createStylesHook } from '../context/ThemeContext';
import { useFeedback } from '../hooks/useFeedback';
import { DISABLED_OPACITY, radii, spacing } from '../theme/metrics';
import type { ColorName } from '../theme/palettes';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 100;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface StepButtonProps {
  icon: IconName;
  label: string;
  disabled: boolean;
  onStep: () => void;
}

/** Steps once for a tap, and repeatedly while it is held. */
function StepButton({ icon, label, disabled, onStep }: StepButtonProps) {
  const styles = useStyles();
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(() => (disabled ? setIsHeld(false) : onStep()));
  useEffect(() => {
    if (!isHeld) return;
    const interval = setInterval(repeatStep, REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isHeld]);
  const startRepeating = () => {
    onStep();
    setIsHeld(true);
  };
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-disabled={disabled}
      disabled={disabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={onStep}
      onLongPress={startRepeating}
      onPressOut={() => setIsHeld(false)}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={28} color="accentText" />
    </Pressable>
  );
}

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  valueSize?: number;
  valueColor?: ColorName;
  onChange: (value: number) => void;
}

/** Screen readers can use the two buttons, or swipe up and down on the value. */
export function Stepper({
  label,
  value,
  min,
  max,
  valueSize = 44,
  valueColor = 'text',
  onChange,
}: StepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { playHaptic } = useFeedback();
  const changeValue = (nextValue: number) => {
    if (nextValue < min || nextValue > max) return;
    playHaptic('light');
    onChange(nextValue);
  };
  const handleAction = ({ nativeEvent }: AccessibilityActionEvent) =>
    changeValue(nativeEvent.actionName === 'increment' ? value + 1 : value - 1);
  return (
    <View style={styles.stepper}>
      <StepButton
        icon="remove"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onStep={() => changeValue(value - 1)}
      />
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={handleAction}
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={String(value)}
        style={styles.value}
      >
        <AppText variant="display" size={valueSize} color={valueColor}>
          {value}
        </AppText>
        <AppText variant="label" color="textSecondary" align="center" maxScale={1.6}>
          {label}
        </AppText>
      </View>
      <StepButton
        icon="add"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onStep={() => changeValue(value + 1)}
      />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1, alignItems: 'center' },
  button: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.accentTint,
  },
  pressed: { borderColor: palette.accent, transform: [{ scale: 0.94 }] },
  disabled: { opacity: DISABLED_OPACITY },
}));
