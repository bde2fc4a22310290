import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { AppState } from 'react-native';
import { createSoundService } from './sound';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

let calls;

async function playTick() {
  createSoundService().playSound('tick');
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  calls = [];
  jest.mocked(setAudioModeAsync).mockImplementation(async (mode) => void calls.push(mode));
  jest.mocked(createAudioPlayer).mockReturnValue({
    seekTo: async (seconds) => void calls.push(`seekTo ${seconds}`),
    play: () => calls.push('play'),
    pause: () => calls.push('pause'),
  });
});

test('the audio mode mixes with music and ignores the silent switch before anything plays', async () => {
  await playTick();

  expect(calls[0]).toEqual({ interruptionMode: 'mixWithOthers', playsInSilentMode: true });
});

test('a sound is rewound before it plays', async () => {
  await playTick();

  expect(calls.slice(1)).toEqual(['seekTo 0', 'play']);
});

test('sounds pause when the app state changes', async () => {
  await playTick();

  jest.mocked(AppState.addEventListener).mock.lastCall[1]('background');

  expect(calls.at(-1)).toBe('pause');
});

test('unavailable audio is skipped silently', async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValue(new Error('Simulated failure'));

  await playTick();

  expect(calls).toEqual([]);
});
