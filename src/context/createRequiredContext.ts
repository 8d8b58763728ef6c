import {Context, createContext, useContext} from 'react';
import {requireValue} from '../utils/collections';

/** Creates a context, and a hook that throws when it is used outside the context's provider. */
export function createRequiredContext<T>(name: string): [Context<T | null>, () => T] {
  const context = createContext<T | null>(null);
  function useRequiredContext(): T {
    return requireValue(useContext(context), `The value of ${name}`);
  }
  return [context, useRequiredContext];
}
