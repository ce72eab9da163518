import { createObservable } from './observable';
import type { StandInStorage } from './standInStorage';

/** A system permission. A request grants it unless `isDenied` is on, which also revokes it. */
export function createPermissionStandIn(storage: StandInStorage, name: string) {
  const isDenied = createObservable(false, storage, `fernwell.${name}.isDenied`);
  const isRequested = createObservable(false, storage, `fernwell.${name}.isRequested`);
  const hasPermission = async () => isRequested.get() && !isDenied.get();
  return {
    isDenied,
    isRequested,
    hasPermission,
    requestPermission() {
      isRequested.set(true);
      return hasPermission();
    },
  };
}
