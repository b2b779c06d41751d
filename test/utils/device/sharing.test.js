import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { sharing } from '../../../src/utils/device/sharing.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW_SIZE = { width: 300, height: 450 };

beforeEach(() =>
  captureRef.mockResolvedValue(
    Platform.select({ ios: '/tmp/a.png', android: 'file:///tmp/a.png' }),
  ),
);

test('captures 1200 pixels across in the view’s proportions', async () => {
  const pixelsPerUnit = Platform.select({ ios: PixelRatio.get(), android: 1 });

  await sharing.shareView({}, VIEW_SIZE);

  const { width, height } = captureRef.mock.lastCall[1];
  expect([width * pixelsPerUnit, height * pixelsPerUnit]).toEqual([1200, 1800]);
});

test('shares a file URI', async () => {
  await sharing.shareView({}, VIEW_SIZE);

  expect(shareAsync).toHaveBeenLastCalledWith(
    'file:///tmp/a.png',
    expect.objectContaining({ mimeType: 'image/png' }),
  );
});
