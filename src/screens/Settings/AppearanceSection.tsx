import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAppActions, useAppData } from '../../context/AppDataContext';
import { WEIGHT_UNITS } from '../../domain/profile';
import { spacing } from '../../theme/metrics';
import { SettingsSection } from './SettingsSection';

const LANGUAGE_SETTINGS = ['ko', 'en', 'system'] as const;
const THEME_SETTINGS = ['light', 'dark', 'system'] as const;

interface ChoiceProps<Value extends string> {
  label: string;
  values: readonly Value[];
  getValueLabel: (value: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

function Choice<Value extends string>({ values, getValueLabel, ...props }: ChoiceProps<Value>) {
  const options = values.map((value) => ({ value, label: getValueLabel(value) }));
  return (
    <View style={styles.choice}>
      <AppText variant="label" color="textSecondary">
        {props.label}
      </AppText>
      <SegmentedControl options={options} {...props} />
    </View>
  );
}

export function AppearanceSection() {
  const { t } = useTranslation();
  const { updateSettings } = useAppActions();
  const settings = useAppData('settings');
  return (
    <SettingsSection title={t('settings.section.appearance')}>
      <View style={styles.choices}>
        <Choice
          label={t('settings.language.label')}
          values={LANGUAGE_SETTINGS}
          getValueLabel={(language) => t(`settings.language.${language}`)}
          value={settings.language}
          onChange={(language) => updateSettings({ language })}
        />
        <Choice
          label={t('settings.theme.label')}
          values={THEME_SETTINGS}
          getValueLabel={(theme) => t(`settings.theme.${theme}`)}
          value={settings.theme}
          onChange={(theme) => updateSettings({ theme })}
        />
        <Choice
          label={t('profile.weight.unit')}
          values={WEIGHT_UNITS}
          getValueLabel={(unit) => unit}
          value={settings.weightUnit}
          onChange={(weightUnit) => updateSettings({ weightUnit })}
        />
      </View>
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.md, paddingVertical: spacing.md },
  choice: { gap: 6 },
});
