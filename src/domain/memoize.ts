/** Returns `compute` with a cache of its results. The cache is unbounded, so keep its keys few or its life short. */
export function memoize<Key, Value extends NonNullable<unknown>>(compute: (key: Key) => Value): (key: Key) => Value {
  const valuesByKey = new Map<Key, Value>();
  return (key) => {
    const value = valuesByKey.get(key) ?? compute(key);
    valuesByKey.set(key, value);
    return value;
  };
}
