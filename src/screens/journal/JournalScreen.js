import { Screen } from '../../components/Screen.js';

export function JournalScreen() {
  return <Screen isTab title="Journal" />;
}
