export interface Network {
  fetch: typeof fetch;
  /** Calls listener with the current state, then on each change. Returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
