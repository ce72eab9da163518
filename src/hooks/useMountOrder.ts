import { useEffect, useId, useSyncExternalStore } from 'react';

import { createEmitter } from '../services/emitter';

export interface MountRegistry {
  register: (id: string) => () => void;
  subscribe: (listener: () => void) => () => void;
  getIds: () => readonly string[];
}

/** Records the mounted instances of one component, oldest first. */
export function createMountRegistry(): MountRegistry {
  let ids: readonly string[] = [];
  const changes = createEmitter();

  function setIds(nextIds: readonly string[]) {
    ids = nextIds;
    void changes.emit();
  }

  return {
    register(id) {
      setIds([...ids, id]);
      return () => setIds(ids.filter((otherId) => otherId !== id));
    },
    subscribe: changes.subscribe,
    getIds: () => ids,
  };
}

/** Reports whether the calling instance is the oldest or the newest one in `registry`. */
export function useMountOrder(registry: MountRegistry): { isOldest: boolean; isNewest: boolean } {
  const id = useId();
  const ids = useSyncExternalStore(registry.subscribe, registry.getIds);
  useEffect(() => registry.register(id), [registry, id]);
  return { isOldest: ids[0] === id, isNewest: ids.at(-1) === id };
}
