import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../context/AccessibilityContext';
import { spacing } from '../theme/metrics';
import type { Tone } from '../theme/palettes';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { PressableScale, type PressableScaleProps } from './PressableScale';

export interface ListRowProps extends Omit<PressableScaleProps, 'children'> {
  icon: IconName;
  label: string;
  description?: string;
  /** Shown before the accessory, or under the label with large text. */
  value?: ReactNode;
  /** Replaces the chevron. */
  accessory?: ReactNode;
  tone?: Tone;
}

/** A pressable row inside a Card. */
export function ListRow({
  icon,
  label,
  description,
  value,
  accessory,
  tone,
  style,
  ...pressableProps
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <PressableScale style={[styles.row, style]} {...pressableProps}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText variant="label" size={14} color={tone === 'danger' ? 'dangerText' : 'text'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" size={12} color="textSecondary">
            {description}
          </AppText>
        )}
        {isLargeText && value}
      </View>
      {!isLargeText && value}
      {accessory ?? <Icon name="chevron-forward" size={16} color="textSecondary" />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
});
