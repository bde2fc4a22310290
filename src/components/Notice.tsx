import { type PropsWithChildren, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { usePalette } from '../context/ThemeContext';
import { radii, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** The app's error banner, which screen readers announce when it appears. `children` are its actions. */
export function Notice({ message, children }: PropsWithChildren<{ message: string }>) {
  const { accessibility } = useServices();
  useEffect(() => accessibility.announce(message), [accessibility, message]);
  return (
    <View style={[styles.notice, { backgroundColor: usePalette().dangerTint }]}>
      <Icon name="alert-circle" color="dangerText" />
      <AppText variant="caption" role="alert" maxScale={1.4} style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.smallCard,
  },
  message: { flex: 1 },
});
