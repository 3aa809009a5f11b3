import { toInstant, type Instant } from '@/domain/dates';
import type { Clock } from '@/platform/clock';

/** Where a test run's clocks start: a Monday, when London's time equals UTC. */
export const TEST_START_TIME: Instant = '2027-01-11T09:00:00.000Z';

/** Returns how far the development server's clock is ahead of the system's. */
export function getClockOffsetMs(): number {
  return Number(process.env.PRITCHEL_CLOCK_OFFSET_MS ?? 0);
}

/** Applies to this process and to the servers and test workers that it starts afterwards. */
export function setClockOffsetMs(offsetMs: number): void {
  process.env.PRITCHEL_CLOCK_OFFSET_MS = String(offsetMs);
}

/** Returns the offset that makes a clock show `instant` now. */
export function measureOffsetMs(instant: Instant): number {
  return Date.parse(instant) - Date.now();
}

export function startTestClock(): void {
  setClockOffsetMs(measureOffsetMs(TEST_START_TIME));
}

/** Shows the same time as the development server's clock. */
export const devClock: Clock = { now: () => Date.now() + getClockOffsetMs() };

export function getDevTime(): Instant {
  return toInstant(devClock.now());
}
