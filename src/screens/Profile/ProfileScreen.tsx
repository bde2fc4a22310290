import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { Notice } from '../../components/Notice';
import { PrimaryButton } from '../../components/PrimaryButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { contentColumnStyle } from '../../components/screenLayout';
import { useAppState } from '../../context/AppDataContext';
import { spacing } from '../../theme/metrics';
import type { RootScreenProps } from '../routes';
import { PhotoEditor } from './PhotoEditor';
import { ProfileFields } from './ProfileFields';
import { useFieldScrolling } from './useFieldScrolling';
import { useProfileForm } from './useProfileForm';

export function ProfileScreen({ navigation }: RootScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const isSetup = useAppState((state) => state.data.profile === null);
  const form = useProfileForm();
  const scrollView = useRef<ScrollView>(null);
  const { scrollToFocusedField, setFocusedField } = useFieldScrolling(scrollView);
  const isSaved = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(form.isEdited, ({ data }) => {
    Keyboard.dismiss();
    if (isSaved.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  // Saving the first profile replaces the whole navigator, so only an edit has to go back.
  const leaveAfterSave = () => {
    isSaved.current = true;
    if (!isSetup) navigation.goBack();
  };
  const discardEdits = (action: NavigationAction) => {
    setBlockedAction(null);
    navigation.dispatch(action);
  };

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t(isSetup ? 'profile.setupTitle' : 'profile.editTitle')} />}
      footer={
        <>
          {form.hasSaveError && <Notice message={t('profile.saveFailed')} />}
          <PrimaryButton
            testID="profile-save"
            label={t('common.save')}
            icon="checkmark"
            disabled={!form.canSave}
            isBusy={form.isSaving}
            onPress={() => form.saveProfile(leaveAfterSave)}
          />
        </>
      }
    >
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToFocusedField}
        contentContainerStyle={[contentColumnStyle, styles.content]}
      >
        <PhotoEditor nickname={form.nicknameText} photo={form.photo} />
        <ProfileFields form={form} onFieldFocus={setFocusedField} />
        {isSetup && (
          <AppText variant="caption" color="textSecondary" align="center">
            {t('profile.staysOnPhone')}
          </AppText>
        )}
      </ScrollView>
      {blockedAction && (
        <DiscardChangesDialog
          onDiscard={() => discardEdits(blockedAction)}
          onDismiss={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
