import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useAppData } from '../../context/AppDataContext';
import { isTargetBeaten } from '../../domain/rival';
import { useBestWorkout } from '../../hooks/useBestWorkout';
import { radii } from '../../theme/metrics';

/** Renders nothing unless the active target has been beaten. */
export function NewTargetCard({ disabled }: { disabled: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rivalState = useAppData('rival');
  const bestWorkout = useBestWorkout();
  if (!isTargetBeaten(rivalState, bestWorkout)) return null;
  return (
    <Card style={styles.card}>
      <ListRow
        icon="flag"
        tone="rival"
        label={t('result.newTarget.title')}
        description={t('result.newTarget.description')}
        disabled={disabled}
        onPress={() => navigation.navigate('Target')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0, borderRadius: radii.smallCard } });
