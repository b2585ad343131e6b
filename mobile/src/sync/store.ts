import { createActor, fromTransition, type ActorRef, type TransitionSnapshot } from 'xstate';
import type { Unsubscribe } from '../device/system.ts';

interface SetEvent<Value> {
  type: 'set';
  value: Value;
}

/** An observable value. Screens read `actor` with `useSelector`. */
export interface Store<Value> {
  actor: Pick<ActorRef<TransitionSnapshot<Value>, SetEvent<Value>>, 'subscribe' | 'getSnapshot'>;
  get: () => Value;
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface WritableStore<Value> extends Store<Value> {
  set: (value: Value) => void;
}

export function createStore<Value>(initialValue: Value): WritableStore<Value> {
  const logic = fromTransition(
    (_value: Value, event: SetEvent<Value>) => event.value,
    () => initialValue,
  );
  const actor = createActor(logic).start();
  const get = () => actor.getSnapshot().context;
  return {
    actor,
    get,
    set: (value) => {
      if (value !== get()) actor.send({ type: 'set', value });
    },
    subscribe: (listener) => {
      const subscription = actor.subscribe(() => listener());
      return () => subscription.unsubscribe();
    },
  };
}

/** Recomputes synchronously on each change of `sources`, for as long as they live. */
export function deriveStore<Value>(
  sources: Pick<Store<unknown>, 'subscribe'>[],
  computeValue: () => Value,
): Store<Value> {
  const store = createStore(computeValue());
  for (const source of sources) source.subscribe(() => store.set(computeValue()));
  return store;
}
