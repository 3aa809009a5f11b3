import { MINUTE_MS, toInstant, type Instant } from '@/domain/dates';
import type { Clock } from '@/platform/clock';
import type { Database } from './database';
import { clockState } from './schema/sync';

type ClockState = Omit<typeof clockState.$inferSelect, 'id'>;

/** The device's clock, corrected by its last known offset to the server's. Only the server can move it backwards. */
export interface ServerClock {
  now(): Instant;
  setServerTime(serverTime: Instant): void;
  /** Returns null while the saved state has the same corrections and a time within `SAVE_INTERVAL_MS`. */
  getUnsavedState(): ClockState | null;
  /** Call it once the transaction that saved `state` has committed. */
  markSaved(state: ClockState): void;
}

/** Bounds how far behind the last commit the time can resume after a restart with the device's clock set back. */
const SAVE_INTERVAL_MS = MINUTE_MS;

const INITIAL_STATE: ClockState = { offsetMs: 0, rewindMs: 0, latestTimeMs: 0 };

export async function loadServerClock(db: Database, deviceClock: Clock): Promise<ServerClock> {
  let savedState: ClockState = (await db.select().from(clockState).get()) ?? INITIAL_STATE;
  let { offsetMs, rewindMs, latestTimeMs } = savedState;

  function now(): Instant {
    const correctedTimeMs = deviceClock.now() + offsetMs;
    // While the device's clock is set back, time continues from where it was. The step is dropped once that clock has
    // caught up, or correcting it would move the time forward by the same step and end the trial.
    rewindMs = correctedTimeMs >= latestTimeMs ? 0 : Math.max(rewindMs, latestTimeMs - correctedTimeMs);
    latestTimeMs = correctedTimeMs + rewindMs;
    return toInstant(latestTimeMs);
  }

  return {
    now,
    setServerTime(serverTime) {
      const serverTimeMs = Date.parse(serverTime);
      if (Number.isNaN(serverTimeMs)) throw new RangeError(`serverTime ${serverTime} is not an instant`);
      latestTimeMs = serverTimeMs;
      offsetMs = serverTimeMs - deviceClock.now();
      rewindMs = 0;
    },
    getUnsavedState() {
      const isSaved =
        offsetMs === savedState.offsetMs &&
        rewindMs === savedState.rewindMs &&
        Math.abs(latestTimeMs - savedState.latestTimeMs) < SAVE_INTERVAL_MS;
      return isSaved ? null : { offsetMs, rewindMs, latestTimeMs };
    },
    markSaved(state) {
      savedState = state;
    },
  };
}

export async function saveClockState(db: Database, state: ClockState): Promise<void> {
  await db
    .insert(clockState)
    .values({ id: 1, ...state })
    .onConflictDoUpdate({ target: clockState.id, set: state });
}
