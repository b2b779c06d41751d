import { Screen } from '../../components/Screen.js';

export function LibraryScreen() {
  return <Screen isTab title="Library" />;
}
