export type Unsubscribe = () => void;

export interface Emitter<Event> {
  subscribe(listener: (event: Event) => unknown): Unsubscribe;
  /** Resolves when every listener has finished. */
  emit(event: Event): Promise<void>;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => unknown>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async emit(event) {
      await Promise.all([...listeners].map((listener) => listener(event)));
    },
  };
}
