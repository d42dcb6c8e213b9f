import type { LucideIcon } from 'lucide-react-native';
import Delete from 'lucide-react-native/icons/delete';

import { decimalMarkName, type Digit, type EntryKey, type NumberFormat } from '@/services/numbers';
import type { StoreState } from '@/store';
import type { FaceKind } from '@/theme';

export interface KeySpec<Action> {
  readonly action: Action;
  /** The end of the key's test ID. */
  readonly name: string;
  /** What a screen reader says. */
  readonly label: string;
  readonly kind: FaceKind;
  readonly symbol?: string;
  readonly icon?: LucideIcon;
  /** A word under the icon. */
  readonly caption?: string;
  readonly held?: { readonly action: Action; readonly label: string };
  /** Whether it is the operator that waits for a number. */
  readonly selectIsPending?: (state: StoreState) => boolean;
}

/** `null` keeps a key's place empty. */
export type KeyRows<Action> = readonly (readonly (KeySpec<Action> | null)[])[];

export function digitKeys(...digits: Digit[]): KeySpec<EntryKey>[] {
  return digits.map((digit) => ({
    action: digit,
    name: digit,
    label: digit,
    kind: 'plain',
    symbol: digit,
  }));
}

export function pointKey(format: NumberFormat): KeySpec<EntryKey> {
  return {
    action: 'point',
    name: 'point',
    label: `decimal ${decimalMarkName(format)}`,
    kind: 'plain',
    symbol: format.decimalMark,
  };
}

export const BACKSPACE_KEY: KeySpec<EntryKey> = {
  action: 'backspace',
  name: 'backspace',
  label: 'backspace',
  kind: 'utility',
  icon: Delete,
  held: { action: 'clearEntry', label: 'Clear this number' },
};
