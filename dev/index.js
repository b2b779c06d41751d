import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../App.js';
import { isDesktopWindow, PhoneFrame } from './PhoneFrame.js';
import { createBrowserServices } from './standIns/createBrowserServices.js';
import { createDeviceServices } from '../src/utils/device/createDeviceServices.js';

const isBrowser = Platform.OS === 'web';
const services = isBrowser ? createBrowserServices(createDeviceServices()) : createDeviceServices();

registerRootComponent(function DevRoot() {
  return isBrowser && isDesktopWindow() ? <PhoneFrame /> : <App services={services} />;
});
