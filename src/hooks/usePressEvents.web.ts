// Hands a browser's touches, mouse, keys and clicks to the press path. It uses touch events, since
// pointer events end as soon as a drifting finger might be a scroll.
import { useLayoutEffect, type SyntheticEvent } from 'react';

import { noteFocus, type ViewRef } from '@/services/focus';
import { distance, TREMOR_DISTANCE, type Control, type TimedPoint } from '@/services/press';
import { activate, recogniser } from '@/store/activate';

const MOUSE = 'mouse';
/** A finger that lands this soon after a scroll may only be stopping it. */
const COASTING_MS = 100;

const fingers = new Map<number, { landing: TimedPoint; isVoiceOver: boolean }>();
let scrolledAt = -Infinity;
let expectsMouseClick = false;

function pointOf({ pageX, pageY }: Touch | MouseEvent, { timeStamp }: Event): TimedPoint {
  return { x: pageX, y: pageY, time: timeStamp };
}

/** If one was a tap after all, the browser follows it with mouse events. */
function forgetFingers(): void {
  fingers.forEach((_, id) => recogniser.cancel(id));
  fingers.clear();
}

function landFingers(event: TouchEvent, control?: Control): void {
  if (event.timeStamp - scrolledAt < COASTING_MS) return;
  for (const touch of event.changedTouches) {
    // Fingers that land together are all listed in the event of each.
    if (touch.target !== event.target) continue;
    const landing = pointOf(touch, event);
    // In Safari, VoiceOver's double tap arrives as a touch with no size and no force.
    fingers.set(touch.identifier, { landing, isVoiceOver: touch.radiusX < 0.5 && !touch.force });
    recogniser.land(touch.identifier, landing, control);
  }
}

function liftFinger(touch: Touch, event: TouchEvent): void {
  const id = touch.identifier;
  const [finger, control] = [fingers.get(id), recogniser.controlUnder(id)];
  const point = pointOf(touch, event);

  function lift(): void {
    fingers.delete(id);
    // A long stroke over a row or button was meant to scroll, even where nothing could.
    const mayScroll = !control?.blocksScrolling && !control?.onDrag;
    const isStroke = finger && mayScroll && distance(finger.landing, point) > TREMOR_DISTANCE;
    if (isStroke || finger?.isVoiceOver) recogniser.cancel(id);
    else recogniser.lift(id, point);
    if (control && finger?.isVoiceOver) activate(control, control.onPress);
  }

  // The browser is panning, and tells whether anything scrolled only with its next frame.
  if (!event.cancelable) return void requestAnimationFrame(() => requestAnimationFrame(lift));
  // Or it would follow with a click, on whatever is then under the finger.
  if (control) event.preventDefault();
  lift();
}

export function pressProps(control: Control): object {
  return {
    tabIndex: 0,
    onTouchStart: ({ nativeEvent }: SyntheticEvent<Element, TouchEvent>) =>
      landFingers(nativeEvent, control),
    onMouseDown({ nativeEvent: event }: SyntheticEvent<Element, MouseEvent>) {
      // Assistive technology's mouse events have no click count.
      expectsMouseClick = event.button === 0 && event.detail > 0;
      if (expectsMouseClick) recogniser.land(MOUSE, pointOf(event, event), control);
    },
    onClick({ detail }: MouseEvent) {
      if (!expectsMouseClick || detail === 0) activate(control, control.onPress);
      expectsMouseClick = false;
    },
    onKeyDown(event: KeyboardEvent) {
      // A browser's own button clicks as Space is released, but again and again for a held Enter.
      const isButton = event.target instanceof HTMLButtonElement;
      if (event.key !== 'Enter' && (event.key !== ' ' || isButton)) return;
      event.preventDefault();
      if (!event.repeat) activate(control, control.onPress);
    },
    // Or a slow press would open the browser's menu.
    onContextMenu: (event: Event) => event.preventDefault(),
  };
}

export function usePressEvents(): object {
  // A layout effect, so that these listeners come before those of the keypad's keyboard.
  useLayoutEffect(() => {
    const listening = new AbortController();
    const last = { signal: listening.signal };
    const first = { ...last, capture: true };
    const on = window.addEventListener.bind(window);

    function onScroll({ timeStamp }: Event): void {
      scrolledAt = timeStamp;
      forgetFingers();
    }
    function onTouchMove(event: TouchEvent): void {
      for (const touch of event.changedTouches) {
        recogniser.move(touch.identifier, pointOf(touch, event));
      }
    }
    function onTouchEnd(event: TouchEvent): void {
      for (const touch of event.changedTouches) liftFinger(touch, event);
    }

    // The page never hears a finger lift from an element that has been removed meanwhile.
    on('touchstart', ({ touches }) => touches.length === 1 && forgetFingers(), first);
    on('touchstart', (event) => landFingers(event), last);
    on('touchmove', onTouchMove, first);
    on('touchend', onTouchEnd, first);
    on('touchcancel', forgetFingers, first);
    on('scroll', onScroll, first);
    window.visualViewport?.addEventListener('scroll', onScroll, last);
    on('mousemove', (event) => recogniser.move(MOUSE, pointOf(event, event)), first);
    on('mouseup', (event) => recogniser.lift(MOUSE, pointOf(event, event)), first);
    on('blur', recogniser.dropAll, last);
    on('keydown', () => noteFocus({ current: document.activeElement } as ViewRef), first);
    return () => listening.abort();
  }, []);
  return {};
}
