import { ROUTES } from '../../constants/routes.js';
import { RuneDetailScreen } from './detail/RuneDetailScreen.js';

export const RUNE_SCREENS = {
  [ROUTES.rune]: RuneDetailScreen,
};
