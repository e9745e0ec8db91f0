export interface Store<State> {
  getState(): State;
  update(changes: Partial<State>): void;
  /** Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

/** State that the panel writes and a stand-in reads. It fits React's useSyncExternalStore. */
export function createStore<State extends object>(initialState: State): Store<State> {
  const listeners = new Set<() => void>();
  let state = initialState;
  return {
    getState: () => state,
    update(changes) {
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
