import { View, type ViewProps, type ViewStyle } from 'react-native';
import { createStylesHook } from '../context/ThemeContext';
import { radii, spacing } from '../theme/metrics';
import { PressableScale, type PressableScaleProps } from './PressableScale';

/** The style of a small card that holds one row: an icon, texts and an accessory. */
export const rowCardStyle: ViewStyle = {
  minHeight: 52,
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.md,
  paddingVertical: spacing.md,
  borderRadius: radii.smallCard,
};

export function Card({ style, ...viewProps }: ViewProps) {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}

export function PressableCard({ style, ...pressableProps }: PressableScaleProps) {
  return <PressableScale style={[useStyles().card, style]} {...pressableProps} />;
}

const useStyles = createStylesHook((palette) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
    boxShadow: palette.cardShadow,
  },
}));
