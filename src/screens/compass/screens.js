import { CompassHistoryScreen } from './CompassHistoryScreen.js';
import { CompassScreen } from './CompassScreen.js';
import { WayfinderScreen } from './WayfinderScreen.js';
import { ROUTES } from '../../constants/routes.js';

export const COMPASS_SCREENS = {
  [ROUTES.compass]: CompassScreen,
  [ROUTES.compassHistory]: CompassHistoryScreen,
  [ROUTES.wayfinder]: WayfinderScreen,
};
