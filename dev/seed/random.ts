import { v7 } from 'uuid';

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;
const FIRST_ID_EPOCH_MS = Date.UTC(2020, 0, 1);

export interface Random {
  /** Both bounds are included. */
  pickInteger(minimum: number, maximum: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  /** Returns ascending version 7 ids, as the app's are. */
  createId(): string;
}

/** A Park-Miller generator: the same positive `seed` always gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = seed;
  let idCount = 0;

  function pickInteger(minimum: number, maximum: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return minimum + (state % (maximum - minimum + 1));
  }

  return {
    pickInteger,
    pickItem: (items) => items[pickInteger(0, items.length - 1)]!,
    createId: () =>
      v7({ msecs: FIRST_ID_EPOCH_MS + idCount++, random: Uint8Array.from({ length: 16 }, () => pickInteger(0, 255)) }),
  };
}

/** Returns the item at `index`, wrapping around at the end of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length]!;
}
