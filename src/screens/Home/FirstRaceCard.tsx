import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { useRival } from '../../hooks/useRival';
import { radii, spacing } from '../../theme/metrics';

export function FirstRaceCard() {
  const { t } = useTranslation();
  const winningRounds = useRival().rounds + 1;
  return (
    <Card style={styles.card}>
      <IconTile icon="sparkles" />
      <View style={styles.texts}>
        <AppText variant="cardTitle">{t('home.firstRace.title')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('home.firstRace.message', { rounds: winningRounds })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.smallCard,
  },
  texts: { flex: 1 },
});
