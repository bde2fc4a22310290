import { Screen } from '../../components/Screen';

export function WorkoutDetailScreen() {
  return <Screen />;
}
