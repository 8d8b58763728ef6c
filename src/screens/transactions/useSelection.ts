import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useBackButton} from '../../context/useBackButton';

export interface Selection {
  /** Null while the list is not selecting. */
  ids: Set<number> | null;
  select: (ids: number[]) => void;
  toggle: (id: number) => void;
  stop: () => void;
}

/** The selected rows of a list. They are dropped when `scope`, which identifies the rows, changes. */
export function useSelection(scope: string): Selection {
  const [ids, setIds] = useState<Set<number> | null>(null);
  const [currentScope, setCurrentScope] = useState(scope);
  if (scope !== currentScope) {
    setCurrentScope(scope);
    setIds(null);
  }
  const stop = (): void => setIds(null);
  useBackButton(stop, useIsFocused() && ids !== null);

  function toggle(id: number): void {
    setIds(current => {
      const nextIds = new Set(current);
      return nextIds.delete(id) ? nextIds : nextIds.add(id);
    });
  }

  return {ids, toggle, select: nextIds => setIds(new Set(nextIds)), stop};
}
