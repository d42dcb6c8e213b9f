/** Works `derive` out once for each immutable object, and forgets it when the object goes. */
export function oncePer<Source extends object, Result extends object | string>(
  derive: (source: Source) => Result
): (source: Source) => Result {
  const results = new WeakMap<Source, Result>();
  return (source) => {
    const result = results.get(source) ?? derive(source);
    results.set(source, result);
    return result;
  };
}
