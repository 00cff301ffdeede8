/** Caches a function of strings and numbers for the life of the process. */
export function memoize<Args extends (string | number)[], Result>(compute: (...args: Args) => Result) {
  const results = new Map<string, Result>();
  return (...args: Args): Result => {
    const key = args.join('\n');
    const result = results.get(key) ?? compute(...args);
    results.set(key, result);
    return result;
  };
}
