import type { Unsubscribe } from "@/services/types";

interface Emitter {
  readonly subscribe: (listener: () => void) => Unsubscribe;
  /** Calls the listeners in subscription order. */
  readonly emit: () => void;
}

export function createEmitter(): Emitter {
  const listeners = new Set<() => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: () => listeners.forEach((listener) => listener()),
  };
}
