/** Not through expo-clipboard, which in a browser reports a refused copy as done. */
export async function copyText(text: string): Promise<void> {
  await navigator.clipboard.writeText(text);
}
