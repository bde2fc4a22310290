import { AccessibilityInfo, Dimensions } from 'react-native';
import { createAccessibilityService } from './accessibility';

test('Reduce Motion is read at launch', async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);

  const { isReduceMotionEnabled } = createAccessibilityService();
  await jest.advanceTimersByTimeAsync(0);

  expect(isReduceMotionEnabled.getValue()).toBe(true);
});

test('the font scale follows the system text size', () => {
  const { fontScale } = createAccessibilityService();

  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.5 } });

  expect(fontScale.getValue()).toBe(1.5);
});
