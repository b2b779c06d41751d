import { createBrowserClock } from './clock.js';
import { createBrowserDatabases } from './databases.js';
import { browserDatePicker } from './datePicker.js';
import { createBrowserFiles } from './files.js';
import { createBrowserHeading } from './heading.js';
import { browserKeepAwake } from './keepAwake.js';
import { createBrowserNotifications } from './notifications.js';
import { browserSharing } from './sharing.js';
import { createBrowserSpeech } from './speech.js';

/** Replaces the services that a browser lacks. These files are in the phone's dev bundle too, so none uses the DOM at import. */
export function createBrowserServices(deviceServices) {
  return {
    ...deviceServices,
    clock: createBrowserClock(),
    databases: createBrowserDatabases(deviceServices.databases),
    datePicker: browserDatePicker,
    files: createBrowserFiles(),
    heading: createBrowserHeading(),
    keepAwake: browserKeepAwake,
    notifications: createBrowserNotifications(),
    sharing: browserSharing,
    speech: createBrowserSpeech(deviceServices.speech),
  };
}
