import { type PropsWithChildren, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { usePalette } from '../context/ThemeContext';
import { radii, spacing } from '../theme/metrics';
import { TONES } from '../theme/palettes';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const ICONS = {
  danger: 'alert-circle',
  success: 'checkmark-circle',
  gold: 'information-circle',
} satisfies Record<string, IconName>;

interface NoticeProps {
  message: string;
  tone?: keyof typeof ICONS;
}

/** The app's banner, which screen readers announce when it appears. `children` are its actions. */
export function Notice({ message, tone = 'danger', children }: PropsWithChildren<NoticeProps>) {
  const { accessibility } = useServices();
  const { text, tint } = TONES[tone];
  useEffect(() => accessibility.announce(message), [accessibility, message]);
  return (
    <View style={[styles.notice, { backgroundColor: usePalette()[tint] }]}>
      <Icon name={ICONS[tone]} color={text} />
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
