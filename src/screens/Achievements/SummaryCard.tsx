import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { type AchievementStatus, findNextAchievement } from '../../domain/achievementStatus';
import { spacing } from '../../theme/metrics';

export function SummaryCard({ statuses }: { statuses: readonly AchievementStatus[] }) {
  const { t } = useTranslation();
  const total = statuses.length;
  const unlockedCount = statuses.filter(({ kind }) => kind === 'unlocked').length;
  const nextAchievement = findNextAchievement(statuses);
  const hint = nextAchievement
    ? t('achievements.summary.next', { name: t(`achievements.items.${nextAchievement.id}.name`) })
    : t(
        unlockedCount === total
          ? 'achievements.summary.complete'
          : 'achievements.summary.onlyHidden',
      );
  return (
    <Card
      accessible
      aria-label={`${t('achievements.summary.label', { unlockedCount, total })}. ${hint}`}
      style={styles.card}
    >
      <View style={styles.texts}>
        <View style={styles.count}>
          <AppText variant="title" color="accentText">
            {unlockedCount}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('achievements.summary.total', { total })}
          </AppText>
        </View>
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          {hint}
        </AppText>
      </View>
      <ProgressBar ratio={unlockedCount / total} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  count: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  hint: { flexShrink: 1 },
});
