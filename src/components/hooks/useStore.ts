import { useCallback, useSyncExternalStore } from 'react';

import type { Store } from '@services/Store';

/** Renders again when the selected value changes; `select` must not allocate. */
export function useStoreValue<State, Value>(
  store: Store<State>,
  select: (state: State) => Value,
): Value {
  const subscribe = useCallback(
    (listener: () => void) => store.subscribe(listener),
    [store],
  );
  return useSyncExternalStore(subscribe, () => select(store.state));
}

export function useStore<State>(store: Store<State>): State {
  return useStoreValue(store, state => state);
}
