import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../context/ThemeContext';
import { radii, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
}

/** `children` is the primary action. */
export function EmptyState({ icon, title, hint, children }: PropsWithChildren<EmptyStateProps>) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.disc}>
        <Icon name={icon} size={56} color="accentText" />
      </View>
      <AppText variant="header" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {hint}
      </AppText>
      <View style={styles.action}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  disc: {
    width: 116,
    height: 116,
    marginBottom: spacing.lg,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.accentTint,
  },
  action: { alignSelf: 'stretch', marginTop: spacing.lg },
}));
