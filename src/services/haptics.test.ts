import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { createHapticsService } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

test('a haptic that the device rejects is skipped silently', async () => {
  jest.mocked(impactAsync).mockRejectedValue(new Error('Simulated failure'));

  createHapticsService().playHaptic('heavy');
  await jest.advanceTimersByTimeAsync(0);

  expect(impactAsync).toHaveBeenCalledWith(ImpactFeedbackStyle.Heavy);
});
