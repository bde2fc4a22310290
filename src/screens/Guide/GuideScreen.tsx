import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { RestoreDialog } from '../../components/RestoreDialog';
import { Screen } from '../../components/Screen';
import { useAppActions, useAppState } from '../../context/AppDataContext';
import { useServices } from '../../context/ServicesContext';
import { MOVEMENTS } from '../../domain/constants';
import { useRestoreFlow } from '../../hooks/useRestoreFlow';
import { spacing } from '../../theme/metrics';
import type { RootScreenProps } from '../routes';
import { GuideFooter } from './GuideFooter';
import { MovementPage } from './MovementPage';
import { Pager } from './Pager';

export function GuideScreen({ navigation }: RootScreenProps<'Guide'>) {
  const { t } = useTranslation();
  const { accessibility } = useServices();
  const actions = useAppActions();
  const isFirstLaunch = useAppState((state) => state.data.profile === null);
  const isFocused = useIsFocused();
  const restoreFlow = useRestoreFlow();
  const [pageIndex, setPageIndex] = useState(0);

  const showPage = (nextIndex: number) => {
    const movement = MOVEMENTS[nextIndex];
    if (!movement || nextIndex === pageIndex) return;
    setPageIndex(nextIndex);
    accessibility.announce(t(`common.movementReps.${movement.id}`));
  };
  const closeGuide = () => navigation.goBack();
  const startProfileSetup = () => {
    actions.updateSettings({ onboardingDone: true });
    navigation.navigate('Profile');
  };

  const header = (
    <View style={styles.header}>
      <AppText variant="overline" color="accentText" maxScale={1.3} style={styles.progress}>
        {t('guide.progress', { number: pageIndex + 1, total: MOVEMENTS.length })}
      </AppText>
      {isFirstLaunch ? (
        <Button
          testID="guide-restore"
          label={t('guide.restore')}
          variant="plain"
          isCompact
          isBusy={restoreFlow.isReading}
          maxScale={1.3}
          onPress={restoreFlow.pickBackup}
        />
      ) : (
        <IconButton icon="close" label={t('common.close')} onPress={closeGuide} />
      )}
    </View>
  );
  const footer = (
    <GuideFooter
      pageIndex={pageIndex}
      isFirstLaunch={isFirstLaunch}
      onPageChange={showPage}
      onFinish={isFirstLaunch ? startProfileSetup : closeGuide}
    />
  );
  const pages = MOVEMENTS.map((movement, index) => (
    <MovementPage
      key={movement.id}
      movement={movement}
      isPlaying={isFocused && index === pageIndex}
      hasSafetyNotice={index === MOVEMENTS.length - 1}
    />
  ));

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <Pager pages={pages} pageIndex={pageIndex} onPageChange={showPage} />
      <RestoreDialog flow={restoreFlow} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  progress: { flex: 1 },
});
