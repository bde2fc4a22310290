import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../theme/metrics';
import type { ColorName } from '../theme/palettes';
import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';

interface IconButtonProps extends Omit<PressableScaleProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
}

export function IconButton({ icon, label, color, style, ...pressableProps }: IconButtonProps) {
  return (
    <PressableScale aria-label={label} style={[styles.button, style]} {...pressableProps}>
      <Icon name={icon} size={22} color={color} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
