import type { Instant } from '@/domain/dates';

export interface LocalAlert {
  firesAt: Instant;
  title: string;
  body: string;
}

/** Notifications that the phone shows by itself, with the app closed and no signal. */
export interface LocalAlerts {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still allows one, and reports whether alerts are permitted. */
  requestPermission(): Promise<boolean>;
  /** Cancels every scheduled alert and schedules `alerts`. */
  replaceScheduled(alerts: LocalAlert[]): Promise<void>;
  /**
   * Calls `listener` when an alert is pressed, including a press that launched the app before anything subscribed.
   * Returns a function that unsubscribes it.
   */
  subscribeToPress(listener: () => void): () => void;
}
