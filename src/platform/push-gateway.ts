/** Carries the server's "pull now" signal over a push service. */
export interface PushGateway {
  /** Registers this device with the push service, which sends it no signal before that. */
  register(): Promise<void>;
  /** Calls `listener` for each signal and returns a function that unsubscribes it. */
  receive(listener: () => void): () => void;
}
