import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useRuntime } from './useRuntime.js';

function useQueryState(source, query, args) {
  const argsJson = JSON.stringify(args);
  const [result, setResult] = useState({});
  const latestRequestId = useRef(0);

  const reload = useCallback(async () => {
    latestRequestId.current += 1;
    const requestId = latestRequestId.current;
    const outcome = await query(source, ...JSON.parse(argsJson)).then(
      (data) => ({ data }),
      (error) => ({ error }),
    );
    // A slow query must not overwrite the result of a newer one.
    if (requestId === latestRequestId.current) {
      setResult({ ...outcome, argsJson });
    }
  }, [source, query, argsJson]);

  const isCurrent = result.argsJson === argsJson;
  return {
    data: isCurrent ? result.data : undefined,
    error: isCurrent ? result.error : undefined,
    // The last result, even if it belongs to earlier arguments. It avoids a flash of the loading state.
    latestData: result.data,
    reload,
  };
}

function useLoadOnMount({ reload }) {
  useEffect(() => {
    reload();
  }, [reload]);
}

function useReloadOnWrite({ reload }) {
  const { userDatabase } = useRuntime();
  useFocusEffect(
    useCallback(() => {
      reload();
      return userDatabase.subscribe(reload);
    }, [reload, userDatabase]),
  );
}

// In all of these hooks, query is an async module-level function and args are JSON values.
// Each returns { data, error, latestData, reload }; data is undefined while loading.

/** Runs query(contentDatabase, ...args). */
export function useContentQuery(query, ...args) {
  const state = useQueryState(useRuntime().contentDatabase, query, args);
  useLoadOnMount(state);
  return state;
}

/** Runs query(userDatabase, ...args) when the screen gains focus, and after each write while it has focus. */
export function useUserQuery(query, ...args) {
  const state = useQueryState(useRuntime().userDatabase, query, args);
  useReloadOnWrite(state);
  return state;
}

/** Like useUserQuery, for query(runtime, ...args), which can read both databases. */
export function useRuntimeQuery(query, ...args) {
  const state = useQueryState(useRuntime(), query, args);
  useReloadOnWrite(state);
  return state;
}

/** Runs query(runtime, ...args) once, for data that only sets a screen's starting point. */
export function useInitialQuery(query, ...args) {
  const state = useQueryState(useRuntime(), query, args);
  useLoadOnMount(state);
  return state;
}
