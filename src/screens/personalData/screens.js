import { ROUTES } from '../../constants/routes.js';
import { PersonalDataScreen } from './PersonalDataScreen.js';

export const PERSONAL_DATA_SCREENS = { [ROUTES.personalData]: PersonalDataScreen };
