import { ROUTES } from '../../constants/routes.js';
import { EntryScreen } from './entry/EntryScreen.js';

export const LORE_SCREENS = {
  [ROUTES.entry]: EntryScreen,
};
