import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, rowCardStyle } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { useRival } from '../../hooks/useRival';

export function FirstRaceCard() {
  const { t } = useTranslation();
  const winningRounds = useRival().rounds + 1;
  return (
    <Card style={rowCardStyle}>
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
  texts: { flex: 1 },
});
