import AsyncStorage from '@react-native-async-storage/async-storage';
import { loadAsync } from 'expo-font';
import uuid from 'react-native-uuid';

import { clipboard } from './clipboard.js';
import { databases } from './databases.js';
import { datePicker } from './datePicker.js';
import { files } from './files.js';
import { haptics } from './haptics.js';
import { heading } from './heading.js';
import { keepAwake } from './keepAwake.js';
import { notifications } from './notifications.js';
import { sharing } from './sharing.js';
import { speech } from './speech.js';
import { splashScreen } from './splashScreen.js';
import { computeAstroDates } from '../calendar/astro.js';

export function createDeviceServices() {
  return {
    astro: { computeAstroDates },
    clipboard,
    clock: { getCurrentTime: () => new Date() },
    databases,
    datePicker,
    files,
    fonts: { loadFonts: loadAsync },
    haptics,
    heading,
    keepAwake,
    notifications,
    random: { getRandomNumber: Math.random, createId: () => uuid.v4() },
    settingsStorage: AsyncStorage,
    sharing,
    speech,
    splashScreen,
  };
}
