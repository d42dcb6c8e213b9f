/** For a failure that the app carries on from. Release builds log nothing. */
export function logFailure(failure: unknown): void {
  if (process.env.NODE_ENV !== 'production') console.warn(failure);
}
