/** Caches every result for as long as the returned function is referenced. */
export function memoize<Key, Value>(
  calculate: (key: Key) => Value,
): (key: Key) => Value {
  const valuesByKey = new Map<Key, Value>();
  return key => {
    let value = valuesByKey.get(key);
    if (value === undefined) {
      value = calculate(key);
      valuesByKey.set(key, value);
    }
    return value;
  };
}
