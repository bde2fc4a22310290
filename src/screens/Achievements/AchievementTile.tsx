import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AchievementBadge } from '../../components/AchievementBadge';
import { AppText } from '../../components/AppText';
import { PressableCard } from '../../components/Card';
import type { AchievementId } from '../../domain/achievementDefinitions';
import type { AchievementStatus } from '../../domain/achievementStatus';
import { radii, spacing } from '../../theme/metrics';
import { useAchievementTexts } from './useAchievementTexts';

interface AchievementTileProps {
  status: AchievementStatus;
  onSelect: (id: AchievementId) => void;
}

export const AchievementTile = memo(function AchievementTile({
  status,
  onSelect,
}: AchievementTileProps) {
  const { name, caption, label } = useAchievementTexts(status);
  return (
    <PressableCard
      testID="achievement-tile"
      aria-label={label}
      onPress={() => onSelect(status.definition.id)}
      style={styles.tile}
    >
      <AchievementBadge status={status} size={62} />
      <AppText variant="label" align="center" maxScale={1.7} style={styles.name}>
        {name}
      </AppText>
      <AppText variant="caption" size={12} color="textSecondary" align="center" maxScale={1.7}>
        {caption}
      </AppText>
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.smallCard,
  },
  name: { marginTop: 6 },
});
