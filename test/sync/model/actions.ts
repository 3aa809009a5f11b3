import fc from 'fast-check';

export const DEVICE_COUNT = 3;
export const MODEL_ENTITIES = ['client', 'horse', 'visit'] as const;

const YEAR_MS = 365 * 86_400_000;

const deviceIndex = fc.nat(DEVICE_COUNT - 1);
const entity = fc.constantFrom(...MODEL_ENTITIES);
/** Chooses among the records that the device holds when the action runs, modulo their count. */
const recordIndex = fc.nat(5);

function defineAction<Type extends string, Fields extends object>(
  type: Type,
  weight: number,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), deviceIndex, ...fields }) };
}

const action = fc.oneof(
  defineAction('create', 3, { entity, recordIndex, dayIndex: fc.nat(60) }),
  defineAction('edit', 8, { entity, recordIndex }),
  defineAction('moveHorse', 1, { recordIndex, clientIndex: recordIndex }),
  defineAction('delete', 3, { entity, recordIndex }),
  defineAction('restore', 2, { entity, recordIndex }),
  defineAction('sync', 5, {}),
  defineAction('syncWithFault', 3, {
    path: fc.constantFrom('/sync/push', '/sync/pull'),
    fault: fc.constantFrom('lostRequest', 'lostResponse', 'kill', 'editInFlight'),
  }),
  defineAction('setOnline', 2, { isOnline: fc.boolean() }),
  defineAction('skewClock', 1, { skewMs: fc.constantFrom(-YEAR_MS, -60_000, 60_000, 86_400_000) }),
  defineAction('restart', 1, {}),
);

export const history = fc.array(action, { minLength: 1, maxLength: 60, size: 'max' });

export type Action = typeof action extends fc.Arbitrary<infer Value> ? Value : never;
