import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** Returns the result of createRuntime: the databases, the stores and the services. */
export function useRuntime() {
  return useContext(RuntimeContext);
}

export function useServices() {
  return useRuntime().services;
}
