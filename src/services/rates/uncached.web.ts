/** Bypasses the browser's HTTP cache. A `Cache-Control` header of our own would cause a preflight. */
export const UNCACHED: RequestInit = { cache: 'no-store' };
