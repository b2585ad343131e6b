import { useSelector } from '@xstate/react';
import type { Store } from '../../sync/store.ts';

/** Renders again only when the selected value changes, as `isEqual` decides. */
export function useStoreSelector<Value, Selection>(
  store: Store<Value>,
  select: (value: Value) => Selection,
  isEqual?: (previous: Selection, next: Selection) => boolean,
): Selection {
  return useSelector(store.actor, (snapshot) => select(snapshot.context), isEqual);
}

export function useStore<Value>(store: Store<Value>): Value {
  return useStoreSelector(store, (value) => value);
}
