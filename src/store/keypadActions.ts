import type { Entry, EntryKey } from '@/services/numbers';

import type { PressOutcome } from './feedback';

/** What a keypad's keys do. Every keypad takes a number and can be cleared. */
export interface KeypadActions<Action> {
  readonly press: (action: Action | EntryKey | 'clear') => PressOutcome;
  /** Asked as a finger lands, so that a key about to be refused never looks accepted. */
  readonly wouldRefuse: (action: Action) => boolean;
  /** The number that the keys write to. */
  readonly entry: () => Entry | null;
  readonly copy: () => void;
  readonly paste: () => void;
}
