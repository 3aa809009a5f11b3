/** Carries the server's "pull now" signal over a push service. */
export interface PushGateway {
  /** Returns this device's push token, or null when it has no push service. */
  register(): Promise<string | null>;
  /** Calls `listener` for each signal and returns a function that unsubscribes it. */
  receive(listener: () => void): () => void;
}
