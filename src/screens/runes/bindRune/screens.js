import { ROUTES } from '../../../constants/routes.js';
import { BindRuneScreen } from './BindRuneScreen.js';

export const BIND_RUNE_SCREENS = { [ROUTES.bindRune]: BindRuneScreen };
