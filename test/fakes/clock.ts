import type { Instant } from '@/domain/dates';
import type { Clock } from '@/platform/clock';
import { TEST_START_TIME } from '../../dev/clock';

export interface FakeClock extends Clock {
  setTime(instant: Instant): void;
  advanceTime(durationMs: number): void;
}

/** Returns a clock that moves only when told to. */
export function createFakeClock(initialInstant: Instant = TEST_START_TIME): FakeClock {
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
