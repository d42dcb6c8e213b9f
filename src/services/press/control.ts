import type { Announcement } from '@/services/announcements';
import type { ViewRef } from '@/services/focus';
import type { Point } from '@/types/geometry';

import type { Highlight } from './highlight';

/** What came of a key's press. */
export interface PressOutcome {
  /** Why it changed nothing. */
  readonly refusal?: string;
  /** Absent where something else speaks, such as a dialog. */
  readonly announcement?: Announcement;
}

/** Why a finger's or the mouse's press did not count. */
export type IgnoredFor = 'repeat' | 'otherFinger';

/** Anything that can be pressed. It is made anew on each render, so `view` is its identity. */
export interface Control {
  readonly view: ViewRef;
  readonly highlight: Highlight;
  /** A keyboard and assistive technology give no point. */
  readonly onPress: (point?: Point) => PressOutcome | void;
  readonly onHold?: () => PressOutcome | void;
  /** Follows a sideways drag, and gets null when that is over. A release is then a press. */
  readonly onDrag?: (point: Point | null) => void;
  /** Asked as a pointer lands, so that a key about to be refused never looks accepted. */
  readonly wouldRefuse?: () => boolean;
  /** For a control that a second tap would undo. */
  readonly ignoresDoubleTap?: boolean;
  /** The same for all the keys of one keypad, and absent on any other control. */
  readonly keypadID?: string;
  /** A finger that drifts on it stays its own. */
  readonly blocksScrolling?: boolean;
  /** How far past its edges it can be hit. */
  readonly hitSlop?: number;
}
