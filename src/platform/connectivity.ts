export interface Connectivity {
  /** Reports whether the device has a network. The server may still be unreachable. */
  isOnline(): boolean;
  /** Calls `listener` after each change and returns a function that unsubscribes it. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
