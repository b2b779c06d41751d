import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';

import { TABS } from '../constants/routes.js';
import { CalendarScreen } from './calendar/CalendarScreen.js';
import { JournalScreen } from './journal/JournalScreen.js';
import { LibraryScreen } from './library/LibraryScreen.js';
import { RunesScreen } from './runes/RunesScreen.js';
import { TabBar } from './TabBar.js';
import { TodayScreen } from './today/TodayScreen.js';

const Tab = createMaterialTopTabNavigator();

// Swiping between tabs would compete with the month grid and the shelves.
const SCREEN_OPTIONS = { swipeEnabled: false, animationEnabled: false, lazy: true };

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBarPosition="bottom"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={SCREEN_OPTIONS}
    >
      <Tab.Screen name={TABS.today} component={TodayScreen} />
      <Tab.Screen name={TABS.library} component={LibraryScreen} />
      <Tab.Screen name={TABS.runes} component={RunesScreen} />
      <Tab.Screen name={TABS.calendar} component={CalendarScreen} />
      <Tab.Screen name={TABS.journal} component={JournalScreen} />
    </Tab.Navigator>
  );
}
