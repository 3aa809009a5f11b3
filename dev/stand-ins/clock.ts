import type { Instant } from '@/domain/dates';
import type { Clock } from '@/platform/clock';
import { measureOffsetMs } from '../clock';

/** The local storage key of the offset from the browser's clock. The devices of one browser share it. */
export const CLOCK_OFFSET_KEY = 'pritchel/clock-offset-ms';

export interface PreviewClock extends Clock {
  /** The clock runs on from `instant`, also after a reload. */
  setTime(instant: Instant): void;
}

export function createPreviewClock(): PreviewClock {
  let offsetMs = Number(localStorage.getItem(CLOCK_OFFSET_KEY));
  return {
    now: () => Date.now() + offsetMs,
    setTime(instant) {
      offsetMs = measureOffsetMs(instant);
      localStorage.setItem(CLOCK_OFFSET_KEY, String(offsetMs));
    },
  };
}
