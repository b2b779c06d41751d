import { Screen } from '../../components/Screen.js';

export function RunesScreen() {
  return <Screen isTab title="Runes" />;
}
