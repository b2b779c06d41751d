import { BindRuneScreen } from './BindRuneScreen.js';
import { ROUTES } from '../../../constants/routes.js';

export const BIND_RUNE_SCREENS = { [ROUTES.bindRune]: BindRuneScreen };
