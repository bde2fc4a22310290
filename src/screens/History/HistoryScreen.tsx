import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { StartButton } from '../../components/StartButton';
import { useAppData } from '../../context/AppDataContext';
import { HistoryList } from './HistoryList';

export function HistoryScreen() {
  const { t } = useTranslation();
  const workouts = useAppData('workouts');
  const isEmpty = workouts.length === 0;
  return (
    <Screen header={<TabHeader title={t('common.tabs.History')} />} isScrollable={isEmpty}>
      {isEmpty ? (
        <EmptyState
          icon="time-outline"
          title={t('history.empty.title')}
          hint={t('history.empty.hint')}
        >
          <StartButton />
        </EmptyState>
      ) : (
        <HistoryList workouts={workouts} />
      )}
    </Screen>
  );
}
