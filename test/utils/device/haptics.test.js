import { impactAsync, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { haptics } from '../../../src/utils/device/haptics.js';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

const nativeTick = Platform.select({ ios: selectionAsync, android: performAndroidHapticsAsync });
const nativeImpact = Platform.select({ ios: impactAsync, android: performAndroidHapticsAsync });

afterEach(() => jest.restoreAllMocks());

test('drops a tick that follows another within 50 ms', async () => {
  nativeTick.mockClear();

  for (const time of [0, 16, 33, 50]) {
    jest.spyOn(performance, 'now').mockReturnValue(time);
    await haptics.playTick();
  }

  expect(nativeTick).toHaveBeenCalledTimes(2);
});

test('logs a failure and does not reject', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  nativeImpact.mockRejectedValueOnce(new Error('no haptic engine'));

  await haptics.playImpact();

  expect(warn).toHaveBeenCalledTimes(1);
});
