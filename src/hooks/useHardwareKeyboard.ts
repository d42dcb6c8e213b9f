import type { HardwareKey } from '@/services/keyboard';

export interface HardwareKeyHandlers {
  /** Answers whether it took the key. A key that is held down counts once. */
  readonly onKey: (key: HardwareKey, isRepeat: boolean) => boolean;
  readonly onArrow: (across: number, down: number) => void;
  readonly onCopy?: () => void;
  readonly onPaste?: () => void;
}

/** React Native reports no key events on phones; the web has a twin of this file. */
export function useHardwareKeyboard(_isActive: boolean, _handlers: HardwareKeyHandlers): void {}
