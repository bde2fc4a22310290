import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';

/** A card's title, with a caption or `children` at the far end. */
export function CardHeader({
  title,
  caption,
  children,
}: PropsWithChildren<{ title: string; caption?: string }>) {
  return (
    <View style={styles.header}>
      <AppText variant="cardTitle" role="heading" style={styles.text}>
        {title}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {caption}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginBottom: spacing.sm,
  },
  text: { flexShrink: 1 },
});
