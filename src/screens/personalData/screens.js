import { PersonalDataScreen } from './PersonalDataScreen.js';
import { ROUTES } from '../../constants/routes.js';

export const PERSONAL_DATA_SCREENS = { [ROUTES.personalData]: PersonalDataScreen };
