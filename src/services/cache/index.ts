/** Caches the result of `derive` for each immutable object, for as long as the object lives. */
export function memoizeWeakly<Source extends object, Result extends object | string>(
  derive: (source: Source) => Result
): (source: Source) => Result {
  const results = new WeakMap<Source, Result>();
  return (source) => {
    const result = results.get(source) ?? derive(source);
    results.set(source, result);
    return result;
  };
}
