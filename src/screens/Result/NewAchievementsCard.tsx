import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UnlockedBadge } from '../../components/AchievementBadge';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useIsLargeText } from '../../context/AccessibilityContext';
import { useAppData } from '../../context/AppDataContext';
import { createStylesHook } from '../../context/ThemeContext';
import { getAchievementsEarnedBy } from '../../domain/achievements';
import { radii, spacing } from '../../theme/metrics';

/** More achievements than this are listed in two columns, by name only. */
const MAX_DESCRIBED_COUNT = 2;

/** Renders nothing when the workout earned no achievement. */
export function NewAchievementsCard({ workoutId }: { workoutId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const achievements = getAchievementsEarnedBy(useAppData('achievements'), workoutId);
  if (achievements.length === 0) return null;

  const isGrid = achievements.length > MAX_DESCRIBED_COUNT && !isLargeText;
  return (
    <Card style={styles.card}>
      <AppText variant="overline" color="goldText" role="heading" maxScale={1.6}>
        {t('result.newAchievements', { count: achievements.length })}
      </AppText>
      <View style={styles.list}>
        {achievements.map(({ id }) => (
          <View key={id} accessible style={[styles.item, isGrid && styles.gridItem]}>
            <UnlockedBadge id={id} size={isGrid ? 30 : 40} />
            <View style={styles.texts}>
              <AppText variant="label" size={isGrid ? 13 : 14}>
                {t(`achievements.items.${id}.name`)}
              </AppText>
              {!isGrid && (
                <AppText variant="caption" color="textSecondary">
                  {t(`achievements.items.${id}.description`)}
                </AppText>
              )}
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.smallCard,
    borderColor: palette.gold,
  },
  list: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6 },
  item: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  gridItem: { width: '50%', gap: spacing.sm, paddingRight: spacing.xs },
  texts: { flex: 1 },
}));
