import { useEffect, useRef } from 'react';

import type { HardwareKeyHandlers } from './useHardwareKeyboard';

const CONTROL = 'button, [tabindex="0"]:not([role="group"])';
const ARROWS: Record<string, [across: number, down: number]> = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
};

function isShortcut(event: KeyboardEvent): boolean {
  return (event.ctrlKey || event.metaKey || event.altKey) && !event.getModifierState('AltGraph');
}

// Text that the user has selected is the browser's to copy.
function isCopy({ key, code, altKey, shiftKey }: KeyboardEvent): boolean {
  const isC = /^[a-z]$/i.test(key) ? key.toLowerCase() === 'c' : code === 'KeyC';
  return isC && !altKey && !shiftKey && !window.getSelection()?.toString();
}

// The dialog closes as Escape is released, which must not undo the press that opened it.
function swallowNextKeyUp(): void {
  window.addEventListener('keyup', (event) => event.stopPropagation(), {
    capture: true,
    once: true,
  });
}

export function useHardwareKeyboard(
  isActive: boolean,
  { onKey, onArrow, onCopy }: HardwareKeyHandlers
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
      if (isShortcut(event)) return isCopy(event) && !event.repeat ? onCopy?.() : undefined;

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
      if (event.key === 'Escape' && !event.repeat) swallowNextKeyUp();
    }

    window.addEventListener('pointerdown', onPointerDown, true);
    window.addEventListener('keydown', onKeyDown, true);
    return () => {
      window.removeEventListener('pointerdown', onPointerDown, true);
      window.removeEventListener('keydown', onKeyDown, true);
    };
  }, [isActive, onKey, onArrow, onCopy]);
}
