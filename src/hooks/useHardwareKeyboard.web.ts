import { useEffect, useRef } from 'react';

import type { HardwareKeyHandler } from './useHardwareKeyboard';

const CONTROL = 'button, [tabindex="0"]:not([role="group"])';

function isShortcut(event: KeyboardEvent): boolean {
  return (event.ctrlKey || event.metaKey || event.altKey) && !event.getModifierState('AltGraph');
}

// The dialog closes as Escape is released, which must not undo the press that opened it.
function swallowNextKeyUp(): void {
  window.addEventListener('keyup', (event) => event.stopPropagation(), {
    capture: true,
    once: true,
  });
}

export function useHardwareKeyboard(isActive: boolean, onKey: HardwareKeyHandler): void {
  // A control that has the focus only because it was clicked, or that typing has moved on from.
  const idleControl = useRef<Element | null>(null);

  useEffect(() => {
    if (!isActive) return undefined;

    function onPointerDown({ target }: PointerEvent): void {
      idleControl.current = target instanceof Element ? target.closest(CONTROL) : null;
    }

    function onKeyDown(event: KeyboardEvent): void {
      const focused = document.activeElement;
      if (event.key === 'Tab') idleControl.current = null;
      if (isShortcut(event)) return;

      const isActivation = event.key === 'Enter' || event.key === ' ';
      if (isActivation && focused !== idleControl.current && focused?.matches(CONTROL)) return;
      if (!onKey(event.key, event.repeat) && !isActivation) return;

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
  }, [isActive, onKey]);
}
