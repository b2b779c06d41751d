import { Screen } from '../../components/Screen.js';

export function CalendarScreen() {
  return <Screen isTab title="Calendar" />;
}
