import { Screen } from '../../components/Screen';

export function TargetScreen() {
  return <Screen />;
}
