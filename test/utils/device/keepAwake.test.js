import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { keepAwake } from '../../../src/utils/device/keepAwake.js';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

test('deactivates the tag that it activated', async () => {
  await keepAwake.activate('speech');
  await keepAwake.deactivate('speech');

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('speech');
  expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls);
});
