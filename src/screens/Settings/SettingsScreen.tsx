import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Deferred } from '../../components/Deferred';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { Logo } from '../../components/art/Logo';
import { spacing } from '../../theme/metrics';
import { AboutSection } from './AboutSection';
import { AppearanceSection } from './AppearanceSection';
import { DataSection } from './DataSection';
import { FeedbackSection } from './FeedbackSection';
import { ProfileCard } from './ProfileCard';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('common.tabs.Settings')} />}>
      <ProfileCard />
      <AppearanceSection />
      <FeedbackSection />
      <Deferred>
        <DataSection />
        <AboutSection />
        <View style={styles.version}>
          <Logo size={32} />
          <AppText variant="caption" color="textSecondary">
            {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
          </AppText>
        </View>
      </Deferred>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
});
