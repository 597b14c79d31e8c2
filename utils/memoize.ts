/** Caches the results of a pure function by its arguments. Nothing is evicted, so the set of arguments must be small. */
export function memoize<
  Arguments extends readonly (string | number | boolean | null)[],
  Result extends object | number | string,
>(compute: (...args: Arguments) => Result): (...args: Arguments) => Result {
  const results = new Map<string, Result>();
  return (...args) => {
    const key = args.join("|");
    const result = results.get(key) ?? compute(...args);
    results.set(key, result);
    return result;
  };
}
