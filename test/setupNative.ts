import 'react-native-gesture-handler/jestSetup';
import { configureReanimatedLogger, ReanimatedLogLevel, setUpTests } from 'react-native-reanimated';

// Each library's own replacement for its native half.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
// The fakes turn Reduce Motion on, which Reanimated reports with a warning at each launch.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

beforeEach(() => {
  jest.useFakeTimers();
});
