import { useSyncExternalStore } from 'react';

import { createEmitter, type Unsubscribe } from '../../src/services/emitter';
import { createMemoryStorage, type StandInStorage } from './standInStorage';

/** A stand-in's JSON state, which the dev panel and tests can read and change. */
export interface Observable<Value> {
  get(): Value;
  set(value: Value): void;
  subscribe(listener: () => void): Unsubscribe;
}

export function createObservable<Value>(
  initialValue: Value,
  storage: StandInStorage = createMemoryStorage(),
  storageKey = 'value',
): Observable<Value> {
  const changes = createEmitter();
  const storedJson = storage.getItem(storageKey);
  let currentValue = storedJson === null ? initialValue : (JSON.parse(storedJson) as Value);
  return {
    get: () => currentValue,
    set(value) {
      currentValue = value;
      storage.setItem(storageKey, JSON.stringify(value));
      void changes.emit();
    },
    subscribe: changes.subscribe,
  };
}

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.get);
}
