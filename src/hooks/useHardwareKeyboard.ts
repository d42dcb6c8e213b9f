/** Called with a `KeyboardEvent.key`; answers whether it took the key. */
export type HardwareKeyHandler = (name: string, isRepeat: boolean) => boolean;

/** React Native reports no key events on phones; the web has a twin of this file. */
export function useHardwareKeyboard(_isActive: boolean, _onKey: HardwareKeyHandler): void {}
