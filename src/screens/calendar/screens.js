import { EventEditorScreen } from './editor/EventEditorScreen.js';
import { EventScreen } from './event/EventScreen.js';
import { CalendarSettingsScreen } from './settings/CalendarSettingsScreen.js';
import { ROUTES } from '../../constants/routes.js';

export const CALENDAR_SCREENS = {
  [ROUTES.event]: EventScreen,
  [ROUTES.eventEditor]: EventEditorScreen,
  [ROUTES.calendarSettings]: CalendarSettingsScreen,
};
