import { Screen } from '../../components/Screen';

export function AchievementsScreen() {
  return <Screen />;
}
