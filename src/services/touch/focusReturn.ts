import type { View } from 'react-native';

interface Control {
  readonly current: View | null;
}

/** Remembers the control that was pressed last, to which a dialog gives the focus back. */
export interface FocusReturn {
  notePressed: (control: Control) => void;
  lastPressed: () => Control | undefined;
}

export function createFocusReturn(): FocusReturn {
  let last: Control | undefined;
  return {
    notePressed(control) {
      last = control;
    },
    lastPressed: () => last,
  };
}
