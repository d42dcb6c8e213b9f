/** A phone already holds the app's files; the web has a twin of this file. */
export function useOfflineCopy(_isStarted: boolean): void {}
