import { createContext, useContext, type Provider } from 'react';

/** Returns a provider and a hook that throws outside that provider. */
export function createRequiredContext<T>(name: string): [Provider<T | null>, () => T] {
  const Context = createContext<T | null>(null);
  function useRequiredContext(): T {
    const value = useContext(Context);
    if (value === null) throw new Error(`Context "${name}" is used outside its provider`);
    return value;
  }
  return [Context.Provider, useRequiredContext];
}
