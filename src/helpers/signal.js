export function createSignal() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(...details) {
      for (const listener of [...listeners]) listener(...details);
    },
  };
}
