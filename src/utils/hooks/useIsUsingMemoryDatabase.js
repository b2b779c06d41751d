import { useSyncExternalStore } from 'react';

import { isUsingMemoryDatabase } from '../database/openUserDatabase.js';
import { useRuntime } from './useRuntime.js';

export function useIsUsingMemoryDatabase() {
  const runtime = useRuntime();
  return useSyncExternalStore(runtime.userDatabase.subscribe, () => isUsingMemoryDatabase(runtime));
}
