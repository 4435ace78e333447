import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import type { StoreApi } from 'zustand';

/** Mirrors one field of `store` to the UI thread, without a React render. */
export function useStoreSharedValue<State, Field extends keyof State>(
  store: StoreApi<State>,
  field: Field
): SharedValue<State[Field]> {
  const sharedValue = useSharedValue(store.getState()[field]);

  useEffect(() => {
    sharedValue.set(store.getState()[field]);
    return store.subscribe((state, previous) => {
      if (state[field] !== previous[field]) sharedValue.set(state[field]);
    });
  }, [store, field, sharedValue]);

  return sharedValue;
}
