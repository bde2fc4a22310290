import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { createHapticsService } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

test('a heavy haptic is requested from the device, and a rejection is handled', async () => {
  jest.mocked(impactAsync).mockRejectedValue(new Error('Simulated failure'));

  createHapticsService().playHaptic('heavy');
  await jest.advanceTimersByTimeAsync(0);

  expect(impactAsync).toHaveBeenCalledWith(ImpactFeedbackStyle.Heavy);
});
