import { createEmitter, type Unsubscribe } from '../utils/createEmitter';
import type { StoreState } from './state';

export interface StateContainer {
  getState(): StoreState;
  setState(changes: Partial<StoreState>): void;
  subscribe(listener: () => void): Unsubscribe;
}

export function createStateContainer(initialState: StoreState): StateContainer {
  let state = initialState;
  const changeEmitter = createEmitter();
  return {
    getState: () => state,
    setState(changes) {
      state = { ...state, ...changes };
      changeEmitter.emit();
    },
    subscribe: changeEmitter.subscribe,
  };
}
