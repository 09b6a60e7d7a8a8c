/** Translating and formatting are slow, and the rows of an export share few values. */
export function memoize<Value>(formatValue: (value: Value) => string) {
  const cache = new Map<Value, string>();
  return (value: Value): string => {
    let text = cache.get(value);
    if (text === undefined) {
      text = formatValue(value);
      cache.set(value, text);
    }
    return text;
  };
}
