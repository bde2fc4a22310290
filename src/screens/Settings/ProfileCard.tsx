import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TraineeAvatar } from '../../components/Avatar';
import { PressableCard, rowCardStyle } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useAppData } from '../../context/AppDataContext';
import { convertWeight } from '../../domain/profile';
import { useTrainee } from '../../hooks/useTrainee';

export function ProfileCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trainee = useTrainee();
  const weightKg = useAppData('profile')?.weightKg ?? null;
  const unit = useAppData('settings').weightUnit;
  return (
    <PressableCard
      testID="settings-profile"
      onPress={() => navigation.navigate('Profile')}
      style={rowCardStyle}
    >
      <TraineeAvatar {...trainee} size={56} />
      <View style={styles.texts}>
        <AppText variant="header" size={18}>
          {trainee.nickname}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {weightKg === null
            ? t('settings.profileSummaryWithoutWeight')
            : t('settings.profileSummary', { weight: convertWeight(weightKg, unit), unit })}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
