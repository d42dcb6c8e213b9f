/** `expo/fetch` ignores the `cache` option, so a phone's HTTP cache is told through a header. */
export const REVALIDATION: RequestInit = { headers: { 'Cache-Control': 'no-cache' } };
