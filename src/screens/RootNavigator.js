import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import { ROUTES } from '../constants/routes.js';
import { CALENDAR_SCREENS } from './calendar/screens.js';
import { COMPASS_SCREENS } from './compass/screens.js';
import { IntroductionScreen } from './introduction/IntroductionScreen.js';
import { JOURNAL_SCREENS } from './journal/screens.js';
import { FavouritesScreen } from './library/FavouritesScreen.js';
import { WorkScreen } from './library/WorkScreen.js';
import { LORE_SCREENS } from './lore/screens.js';
import { PERSONAL_DATA_SCREENS } from './personalData/screens.js';
import { ProgressScreen } from './progress/ProgressScreen.js';
import { QUIZ_SCREENS } from './quiz/screens.js';
import { ReaderScreen } from './reader/ReaderScreen.js';
import { BIND_RUNE_SCREENS } from './runes/bindRune/screens.js';
import { RUNE_SCREENS } from './runes/screens.js';
import { SearchScreen } from './search/SearchScreen.js';
import { AboutScreen } from './settings/AboutScreen.js';
import { SettingsScreen } from './settings/SettingsScreen.js';
import { TabNavigator } from './TabNavigator.js';
import { useSetting } from '../utils/hooks/useSetting.js';

const Stack = createStackNavigator();

const SCREENS = {
  [ROUTES.tabs]: TabNavigator,
  [ROUTES.work]: WorkScreen,
  [ROUTES.reader]: ReaderScreen,
  [ROUTES.search]: SearchScreen,
  [ROUTES.favourites]: FavouritesScreen,
  [ROUTES.progress]: ProgressScreen,
  [ROUTES.settings]: SettingsScreen,
  [ROUTES.about]: AboutScreen,
  ...BIND_RUNE_SCREENS,
  ...CALENDAR_SCREENS,
  ...COMPASS_SCREENS,
  ...JOURNAL_SCREENS,
  ...LORE_SCREENS,
  ...PERSONAL_DATA_SCREENS,
  ...QUIZ_SCREENS,
  ...RUNE_SCREENS,
};

// A double tap must not open two editors on one record, or the stale one would overwrite the other.
const ROUTE_ID_GETTERS = {
  [ROUTES.noteEditor]: ({ params }) => params?.noteId,
  [ROUTES.eventEditor]: ({ params }) => params?.eventId,
};

const FIRST_RUN_SCREENS = { [ROUTES.introduction]: IntroductionScreen };

export function RootNavigator() {
  const isMotionReduced = useReducedMotion();
  // Erasing all data resets this setting, which unmounts every screen along with its state.
  const screens = useSetting('hasSeenIntroduction') ? SCREENS : FIRST_RUN_SCREENS;
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: { flex: 1 },
        ...(isMotionReduced && { animation: 'none' }),
      }}
    >
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} getId={ROUTE_ID_GETTERS[name]} />
      ))}
    </Stack.Navigator>
  );
}
