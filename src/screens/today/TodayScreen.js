import { Screen } from '../../components/Screen.js';

export function TodayScreen() {
  return <Screen isTab title="Today" />;
}
