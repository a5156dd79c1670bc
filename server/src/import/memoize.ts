const MAX_ENTRY_COUNT = 50_000;
const MAX_KEY_LENGTH = 200;

/** Caches a pure function of a short text. Towns, courts and dates repeat on thousands of rows. */
export function memoize<Result extends object | string | null>(
  compute: (text: string) => Result,
): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    if (text.length > MAX_KEY_LENGTH) return compute(text);
    let result = results.get(text);
    if (result === undefined) {
      // A substring keeps its whole file chunk in memory, so the cache holds a copy.
      const key = structuredClone(text);
      result = compute(key);
      if (results.size >= MAX_ENTRY_COUNT) results.clear();
      results.set(key, result);
    }
    return result;
  };
}
