import type { Instant } from '@/domain/dates';
import type { Clock } from '@/platform/clock';

export interface FakeClock extends Clock {
  setTime(instant: Instant): void;
  advanceTime(durationMs: number): void;
}

/** Returns a clock that moves only when told to. The default is a Monday, when London's time equals UTC. */
export function createFakeClock(initialInstant: Instant = '2027-01-11T09:00:00.000Z'): FakeClock {
  let epochMs = Date.parse(initialInstant);
  return {
    now: () => epochMs,
    setTime(instant) {
      epochMs = Date.parse(instant);
    },
    advanceTime(durationMs) {
      epochMs += durationMs;
    },
  };
}
