/**
 * Keeps a reply out of the phone's HTTP cache, by a header because `expo/fetch` ignores the `cache`
 * option. `no-store` alone would still allow a reply that is in the cache already.
 */
export const UNCACHED: RequestInit = { headers: { 'Cache-Control': 'no-store, no-cache' } };
