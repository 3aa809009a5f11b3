import { randomInt } from 'node:crypto';

/** Tests share one fake sender, so each needs a number of its own. The area code 01632 is not in use. */
export function createUniquePhone(): string {
  return `+441632${randomInt(100_000, 1_000_000)}`;
}
