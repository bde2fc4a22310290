import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MovementFigure } from '../../components/art/MovementFigure';
import { MOVEMENTS } from '../../domain/constants';

export function MovementRow() {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {MOVEMENTS.map(({ id }) => (
        <View key={id} style={styles.movement}>
          <MovementFigure movement={id} pose={id === 'pushUps' ? 'start' : 'end'} size={54} />
          <AppText variant="label" size={12.5} align="center" maxScale={1.3}>
            {t(`common.movementReps.${id}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  movement: { flex: 1, alignItems: 'center', gap: 2 },
});
