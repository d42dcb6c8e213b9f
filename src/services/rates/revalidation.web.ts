/** A `Cache-Control` header of our own would cause a preflight; this option does not. */
export const REVALIDATION: RequestInit = { cache: 'no-cache' };
