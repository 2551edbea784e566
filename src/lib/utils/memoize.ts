/** Caches the results of `compute` by its arguments. Nothing is evicted, so they must be few. */
export function memoizeFunction<Args extends (string | number)[], Result>(
  compute: (...args: Args) => Result,
): (...args: Args) => Result {
  const results = new Map<string, Result>();
  return (...args) => {
    const key = args.join();
    const result = results.get(key) ?? compute(...args);
    results.set(key, result);
    return result;
  };
}
