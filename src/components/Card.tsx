import { View, type ViewProps } from 'react-native';
import { createStylesHook } from '../context/ThemeContext';
import { radii, spacing } from '../theme/metrics';
import { PressableScale, type PressableScaleProps } from './PressableScale';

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
