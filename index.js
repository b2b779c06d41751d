import { registerRootComponent } from 'expo';

import { App } from './App.js';
import { createDeviceServices } from './src/utils/device/createDeviceServices.js';

const services = createDeviceServices();
services.splashScreen.keepVisible();

registerRootComponent(function Root() {
  return <App services={services} />;
});
