import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { useAppData } from '../../context/AppDataContext';
import { EmptyStats } from './EmptyStats';
import { StatsContent } from './StatsContent';

export function StatsScreen() {
  const { t } = useTranslation();
  const workouts = useAppData('workouts');
  const isEmpty = workouts.length === 0;
  return (
    <Screen header={<TabHeader title={t('common.tabs.Stats')} />} isScrollable={isEmpty}>
      {isEmpty ? <EmptyStats /> : <StatsContent workouts={workouts} />}
    </Screen>
  );
}
