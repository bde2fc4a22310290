import { Screen } from '../../components/Screen';

export function ResultScreen() {
  return <Screen />;
}
