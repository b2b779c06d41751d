import { useSyncExternalStore } from 'react';

import { useRuntime } from './useRuntime.js';
import { isUsingMemoryDatabase } from '../database/openUserDatabase.js';

export function useIsUsingMemoryDatabase() {
  const runtime = useRuntime();
  return useSyncExternalStore(runtime.userDatabase.subscribe, () => isUsingMemoryDatabase(runtime));
}
