import { SavedSpinScreen } from './SavedSpinScreen.js';
import { SpinListScreen } from './SpinListScreen.js';

export function CompassHistoryScreen({ route }) {
  const spinId = route.params?.spinId;
  return spinId ? <SavedSpinScreen spinId={spinId} /> : <SpinListScreen />;
}
