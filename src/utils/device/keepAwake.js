import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// The screen stays on while any tag is active. Expo's development tools hold a tag of their own.
const TAG = 'runestead';

/** Both functions reject on Android when the app has no current activity. */
export const keepAwake = {
  activate: () => activateKeepAwakeAsync(TAG),
  deactivate: () => deactivateKeepAwake(TAG),
};
