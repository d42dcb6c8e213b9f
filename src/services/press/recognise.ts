// Step 1 of a press: the moves of fingers and the mouse become presses, holds and drags.
import type { Point } from '@/types/geometry';

import { admit, type CountedPress, type TimedPoint } from './admit';
import type { Control, IgnoredFor, PressOutcome } from './control';
import { distance, isOnControl, TREMOR_DISTANCE } from './geometry';
import { setHighlight } from './highlight';
import { keyAt } from './keysInView';

type PointerID = number | string;

export interface PressHandlers {
  readonly timing: () => { holdMs: number; repeatGuardMs: number };
  /** Answers whether a second press would undo this one. */
  readonly activate: (control: Control, action: () => PressOutcome | void) => boolean;
  readonly showIgnored: (control: Control, cause: IgnoredFor) => void;
}

export interface PressRecogniser {
  /** With no control it goes to any key there. If on none, it can still be half of a pinch. */
  land: (id: PointerID, point: TimedPoint, control?: Control) => void;
  move: (id: PointerID, point: TimedPoint) => void;
  lift: (id: PointerID, point: TimedPoint) => void;
  cancel: (id: PointerID) => void;
  /** The pointers that are down will press nothing. */
  dropAll: () => void;
  reset: () => void;
  controlUnder: (id: PointerID) => Control | undefined;
  isDragging: () => boolean;
}

interface Press {
  readonly control: Control;
  readonly landing: TimedPoint;
  ignoredFor?: IgnoredFor;
  state: 'on' | 'off' | 'dragging' | 'finished';
  holdTimer?: ReturnType<typeof setTimeout>;
  counted?: CountedPress;
}

interface Pointer {
  readonly press?: Press;
  readonly landedAt: number;
  point: TimedPoint;
  /** Where it was when the latest pointer landed. */
  pinchStart: Point;
  isResting?: boolean;
}

/** A finger that was down this long before the next one landed is resting, not pressing. */
const RESTING_MS = 1000;
/** How far a pointer goes before it has a direction. */
const MOVE_DISTANCE = 12;

function isPinch(one: Pointer, other: Pointer): boolean {
  const spread = distance(one.point, other.point) - distance(one.pinchStart, other.pinchStart);
  const haveBothMoved = [one, other].every(
    ({ point, pinchStart }) => distance(point, pinchStart) >= MOVE_DISTANCE
  );
  // Beside a resting hand, a finger that moves alone is only drifting.
  const hasResting = one.isResting || other.isResting;
  return Math.abs(spread) > TREMOR_DISTANCE && (haveBothMoved || !hasResting);
}

function setState(press: Press | undefined, state: Press['state']): void {
  if (!press || press.state === 'finished') return;
  const { highlight, wouldRefuse, onDrag } = press.control;
  clearTimeout(press.holdTimer);
  if (press.state === 'dragging') onDrag?.(null);
  press.state = state;
  if (state !== 'on') setHighlight(highlight, 'hidden');
  else setHighlight(highlight, press.ignoredFor || wouldRefuse?.() ? 'refused' : 'accepted');
}

/** Another finger has spoilt this press, which is then seen not to count. */
function ignore(press: Press | undefined): void {
  if (!press || press.ignoredFor) return;
  press.ignoredFor = 'otherFinger';
  setState(press, press.state === 'on' ? 'on' : 'finished');
}

export function createPressRecogniser(handlers: PressHandlers): PressRecogniser {
  // A Map keeps its entries in the order that the pointers landed.
  const pointers = new Map<PointerID, Pointer>();
  let last: CountedPress | null = null;

  const dropAll = (): void => pointers.forEach(({ press }) => setState(press, 'finished'));
  const ignoreAll = (): void => pointers.forEach(({ press }) => ignore(press));

  function count(press: Press, lift: TimedPoint, action: () => PressOutcome | void): void {
    const { control, landing } = press;
    // Two thumbs' keys count in the order that they landed, whichever lifts first.
    for (const { press: earlier } of pointers.values()) {
      if (earlier === press) break;
      const isKey = earlier?.state === 'on' && !earlier.ignoredFor && earlier.control.keypadID;
      if (isKey) count(earlier, lift, earlier.control.onPress);
      else ignore(earlier);
    }
    if (press.state === 'finished' || press.ignoredFor) return;

    setState(press, 'finished');
    if (!control.view.current) return;
    const isUndoneByRepeat = handlers.activate(control, action);
    last = press.counted = { control, landing, lift, isUndoneByRepeat };
    if (isUndoneByRepeat) ignoreAll();
  }

  function arrive(press: Press, point: TimedPoint): void {
    setState(press, 'on');
    const { onHold } = press.control;
    if (!onHold || press.ignoredFor) return;
    const { holdMs } = handlers.timing();
    const heldAt = { ...point, time: point.time + holdMs };
    press.holdTimer = setTimeout(() => count(press, heldAt, onHold), holdMs);
  }

  function follow(press: Press, point: TimedPoint): void {
    const { control, landing } = press;
    const travel = distance(landing, point);
    if (control.onDrag) {
      const isSideways = Math.abs(point.x - landing.x) > Math.abs(point.y - landing.y);
      if (press.state === 'on' && travel >= MOVE_DISTANCE) {
        setState(press, isSideways ? 'dragging' : 'finished');
      }
      if (press.state === 'dragging') control.onDrag(point);
    } else if (travel > TREMOR_DISTANCE && !isOnControl(control, point)) {
      if (press.state === 'on') setState(press, 'off');
    } else if (press.state === 'off') {
      arrive(press, point);
    }
  }

  function cancel(id: PointerID): void {
    setState(pointers.get(id)?.press, 'finished');
    pointers.delete(id);
  }

  function land(id: PointerID, point: TimedPoint, target?: Control): void {
    // One event reaches a control and then the views around it.
    if (pointers.get(id)?.press?.landing.time === point.time) return;
    cancel(id);
    const control = target ?? keyAt(point);
    for (const other of pointers.values()) {
      other.pinchStart = other.point;
      other.isResting = point.time - other.landedAt > RESTING_MS;
      if (other.isResting && control) setState(other.press, 'finished');
    }
    const { repeatGuardMs } = handlers.timing();
    const press: Press | undefined = control && {
      control,
      landing: point,
      ignoredFor: admit(control, point, last, repeatGuardMs) ? undefined : 'repeat',
      state: 'off',
    };
    pointers.set(id, { press, landedAt: point.time, point, pinchStart: point });
    if (press) arrive(press, point);
  }

  function move(id: PointerID, point: TimedPoint): void {
    const pointer = pointers.get(id);
    if (!pointer) return;
    pointer.point = point;
    if ([...pointers.values()].some((other) => isPinch(pointer, other))) ignoreAll();
    if (pointer.press && pointer.press.state !== 'finished') follow(pointer.press, point);
  }

  function lift(id: PointerID, point: TimedPoint): void {
    move(id, point);
    const press = pointers.get(id)?.press;
    if (!press?.ignoredFor && (press?.state === 'on' || press?.state === 'dragging')) {
      count(press, point, () => press.control.onPress(point));
    }
    // A hold has counted already, but a bounce comes after its lift.
    if (press?.counted) last = { ...press.counted, lift: point };
    const ignoredFor = press?.state === 'on' && press.ignoredFor;
    cancel(id);
    if (ignoredFor) handlers.showIgnored(press.control, ignoredFor);
  }

  return {
    land,
    move,
    lift,
    cancel,
    dropAll,
    reset() {
      [...pointers.keys()].forEach(cancel);
      last = null;
    },
    controlUnder: (id) => pointers.get(id)?.press?.control,
    isDragging: () => [...pointers.values()].some(({ press }) => press?.state === 'dragging'),
  };
}
