import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState } from '../context/AppDataContext';
import { useFormatters } from '../context/LanguageContext';
import { MAX_WORKOUT_COUNT } from '../domain/constants';
import { isHistoryFull } from '../domain/history';
import { Dialog } from './Dialog';
import { PrimaryButton } from './PrimaryButton';

/** Opens the countdown, or explains that the history has reached its limit. */
export function StartButton({ testID }: { testID?: string }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const isFull = useAppState((state) => isHistoryFull(state.data.workouts));
  const [isLimitDialogOpen, setIsLimitDialogOpen] = useState(false);
  return (
    <>
      <PrimaryButton
        testID={testID}
        label={t('common.start')}
        icon="play"
        onPress={() => (isFull ? setIsLimitDialogOpen(true) : navigation.navigate('Countdown'))}
      />
      {isLimitDialogOpen && (
        <Dialog
          title={t('common.historyFull.title')}
          message={t('common.historyFull.message', { limit: formatNumber(MAX_WORKOUT_COUNT) })}
          onDismiss={() => setIsLimitDialogOpen(false)}
        />
      )}
    </>
  );
}
