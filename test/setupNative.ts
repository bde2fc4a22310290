import { format } from 'node:util';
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

const LIBRARY_MESSAGES = [
  // From importing @react-navigation/stack.
  'InteractionManager has been deprecated',
  // Jest loads the CommonJS build of ReanimatedSwipeable, whereas Metro compiles its source.
  'Some of the callbacks in the gesture are worklets',
];

let consoleMessages: string[] = [];

function recordConsoleMessage(...values: unknown[]) {
  const message = format(...values);
  if (!LIBRARY_MESSAGES.some((text) => message.includes(text))) consoleMessages.push(message);
}

console.warn = recordConsoleMessage;
console.error = recordConsoleMessage;

afterEach(() => {
  const messages = consoleMessages;
  consoleMessages = [];
  expect(messages).toEqual([]);
});

beforeEach(() => {
  jest.useFakeTimers();
});
