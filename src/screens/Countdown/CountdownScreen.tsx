import { Screen } from '../../components/Screen';

export function CountdownScreen() {
  return <Screen />;
}
