import { Screen } from '../../components/Screen';

export function WorkoutScreen() {
  return <Screen />;
}
