import { toInstant, type Instant } from '@/domain/dates';
import type { Clock } from '@/platform/clock';
import type { Database } from './database';
import { clockState } from './schema/sync';

/** The device's clock, corrected by its last known offset to the server's. Only the server can move it backwards. */
export interface ServerClock {
  now(): Instant;
  setServerTime(serverTime: Instant): void;
  save(db: Database): Promise<void>;
}

const INITIAL_STATE = { offsetMs: 0, rewindMs: 0, latestTimeMs: 0 };

export async function loadServerClock(db: Database, deviceClock: Clock): Promise<ServerClock> {
  let { offsetMs, rewindMs, latestTimeMs } = (await db.select().from(clockState).get()) ?? INITIAL_STATE;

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
    async save(transactionDb) {
      const state = { offsetMs, rewindMs, latestTimeMs };
      await transactionDb
        .insert(clockState)
        .values({ id: 1, ...state })
        .onConflictDoUpdate({ target: clockState.id, set: state });
    },
  };
}
