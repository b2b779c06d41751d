import { EntryScreen } from './entry/EntryScreen.js';
import { EntryListScreen } from './list/EntryListScreen.js';
import { MeditationScreen } from './practice/MeditationScreen.js';
import { RagnarokScreen } from './ragnarok/RagnarokScreen.js';
import { RealmsScreen } from './realms/RealmsScreen.js';
import { ROUTES } from '../../constants/routes.js';

export const LORE_SCREENS = {
  [ROUTES.entry]: EntryScreen,
  [ROUTES.entryList]: EntryListScreen,
  [ROUTES.ragnarok]: RagnarokScreen,
  [ROUTES.realms]: RealmsScreen,
  [ROUTES.meditation]: MeditationScreen,
};
