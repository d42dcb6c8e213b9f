import { useEffect, useRef } from 'react';

import type { HardwareKeyHandlers } from './useHardwareKeyboard';

const CONTROL = 'button, [tabindex="0"]:not([role="region"])';
const ARROWS: Record<string, [across: number, down: number]> = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
};

function isShortcut(event: KeyboardEvent): boolean {
  return (event.ctrlKey || event.metaKey || event.altKey) && !event.getModifierState('AltGraph');
}

/** Ctrl or Cmd with a letter. A keyboard with no Latin letters goes by the key's place. */
function isCommand(
  { key, code, altKey, shiftKey, repeat }: KeyboardEvent,
  letter: string
): boolean {
  const isLetter = /^[a-z]$/i.test(key) ? key.toUpperCase() === letter : code === `Key${letter}`;
  return isLetter && !altKey && !shiftKey && !repeat;
}

export function useHardwareKeyboard(
  isActive: boolean,
  { onKey, onArrow, onCopy, onPaste }: HardwareKeyHandlers
): void {
  // A control that has the focus only because it was clicked, or that typing has moved on from.
  const idleControl = useRef<Element | null>(null);

  useEffect(() => {
    if (!isActive) return undefined;

    function onPointerDown({ target }: PointerEvent): void {
      idleControl.current = target instanceof Element ? target.closest(CONTROL) : null;
    }

    function onKeyDown(event: KeyboardEvent): void {
      const focused = document.activeElement;
      if (isShortcut(event)) {
        // Text that the user has selected is the browser's to copy.
        if (isCommand(event, 'C') && !window.getSelection()?.toString()) onCopy?.();
        if (isCommand(event, 'V')) onPaste?.();
        return;
      }

      const arrow = ARROWS[event.key];
      if (arrow || event.key === 'Tab') idleControl.current = null;
      if (arrow) {
        event.preventDefault();
        return onArrow(...arrow);
      }

      const isActivation = event.key === 'Enter' || event.key === ' ';
      if (isActivation && focused !== idleControl.current && focused?.matches(CONTROL)) return;
      if (!onKey(event, event.repeat) && !isActivation) return;

      event.preventDefault();
      event.stopPropagation();
      idleControl.current = focused;
    }

    window.addEventListener('pointerdown', onPointerDown, true);
    window.addEventListener('keydown', onKeyDown, true);
    return () => {
      window.removeEventListener('pointerdown', onPointerDown, true);
      window.removeEventListener('keydown', onKeyDown, true);
    };
  }, [isActive, onKey, onArrow, onCopy, onPaste]);
}
