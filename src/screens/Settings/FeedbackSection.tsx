import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/Divider';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppActions, useAppData } from '../../context/AppDataContext';
import { SettingsSection } from './SettingsSection';

export function FeedbackSection() {
  const { t } = useTranslation();
  const { updateSettings } = useAppActions();
  const settings = useAppData('settings');
  return (
    <SettingsSection title={t('settings.section.workout')}>
      <SwitchRow
        icon="volume-high"
        label={t('settings.sounds.label')}
        description={t('settings.sounds.description')}
        isOn={settings.soundEnabled}
        onChange={(soundEnabled) => updateSettings({ soundEnabled })}
      />
      <Divider />
      <SwitchRow
        icon="phone-portrait"
        label={t('settings.vibration')}
        isOn={settings.hapticsEnabled}
        onChange={(hapticsEnabled) => updateSettings({ hapticsEnabled })}
      />
    </SettingsSection>
  );
}
