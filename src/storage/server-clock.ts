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

export async function loadServerClock(db: Database, deviceClock: Clock): Promise<ServerClock> {
  let { offsetMs, latestTimeMs } = (await db.select().from(clockState).get()) ?? { offsetMs: 0, latestTimeMs: 0 };

  function now(): Instant {
    const deviceTimeMs = deviceClock.now();
    // When the device's clock is set back, the offset absorbs the step and time continues from where it was.
    offsetMs = Math.max(offsetMs, latestTimeMs - deviceTimeMs);
    latestTimeMs = deviceTimeMs + offsetMs;
    return toInstant(latestTimeMs);
  }

  return {
    now,
    setServerTime(serverTime) {
      latestTimeMs = Date.parse(serverTime);
      offsetMs = latestTimeMs - deviceClock.now();
    },
    async save(transactionDb) {
      const state = { offsetMs, latestTimeMs };
      await transactionDb
        .insert(clockState)
        .values({ id: 1, ...state })
        .onConflictDoUpdate({ target: clockState.id, set: state });
    },
  };
}
