import {
  useEffectEvent,
  useLayoutEffect,
  useRef,
  type KeyboardEvent,
  type ReactElement,
} from 'react';

import type { ModalWindowProps } from './ModalWindow';

/** The browser's own, which makes the app behind it inert. `Modal` only traps the Tab key. */
export function ModalWindow(props: ModalWindowProps): ReactElement {
  const { label, onRequestClose, children } = props;
  const dialog = useRef<HTMLDialogElement>(null);
  const onShow = useEffectEvent(props.onShow);

  useLayoutEffect(() => {
    dialog.current!.showModal();
    onShow();
  }, []);

  // The browser would also close it for the held Escape that opened it.
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== 'Escape') return;
    event.preventDefault();
    if (!event.repeat) onRequestClose();
  }

  return (
    <dialog
      ref={dialog}
      role="dialog"
      aria-modal
      aria-label={label}
      onKeyDown={onKeyDown}
      onClose={onRequestClose}
    >
      {children}
    </dialog>
  );
}
