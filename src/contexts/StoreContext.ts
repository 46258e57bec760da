import { createContext, useSyncExternalStore } from 'react';
import type { StoreActions } from '../store/actions/createActions';
import type { Store } from '../store/createStore';
import type { StoreState } from '../store/state';
import { useRequiredContext } from './useRequiredContext';

export const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  return useRequiredContext(StoreContext, 'StoreContext');
}

export function useActions(): StoreActions {
  return useStore().actions;
}

/** selectValue must return the same reference for the same state. */
export function useStoreValue<Value>(
  selectValue: (state: StoreState) => Value,
): Value {
  const { subscribe, getState } = useStore();
  return useSyncExternalStore(subscribe, () => selectValue(getState()));
}
