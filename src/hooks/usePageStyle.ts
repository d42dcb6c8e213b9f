/** Only the web has a page around the app; it has a twin of this file. */
export function usePageStyle(): void {}
