import { RuneDetailScreen } from './detail/RuneDetailScreen.js';
import { RuneHistoryScreen } from './history/RuneHistoryScreen.js';
import { SurnameScreen } from './surname/SurnameScreen.js';
import { ROUTES } from '../../constants/routes.js';

export const RUNE_SCREENS = {
  [ROUTES.rune]: RuneDetailScreen,
  [ROUTES.runeHistory]: RuneHistoryScreen,
  [ROUTES.surname]: SurnameScreen,
};
