import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { spacing } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { SettingsSection } from './SettingsSection';

interface StatementProps {
  icon: IconName;
  tone: Tone;
  title: string;
  text: string;
}

function Statement({ icon, tone, title, text }: StatementProps) {
  return (
    <View accessible style={styles.statement}>
      <View style={styles.title}>
        <IconTile icon={icon} tone={tone} />
        <AppText variant="label" size={14} style={styles.titleText}>
          {title}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary">
        {text}
      </AppText>
    </View>
  );
}

export function AboutSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsSection title={t('settings.section.about')}>
      <ListRow
        testID="settings-guide"
        icon="body"
        label={t('settings.guide')}
        onPress={() => navigation.navigate('Guide')}
      />
      <Divider />
      <Statement
        icon="medkit"
        tone="gold"
        title={t('common.safety.title')}
        text={t('common.safety.notice')}
      />
      <Divider />
      <Statement
        icon="lock-closed"
        tone="success"
        title={t('settings.privacy.title')}
        text={t('settings.privacy.statement')}
      />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  statement: { gap: spacing.sm, paddingVertical: spacing.md },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titleText: { flex: 1 },
});
