import { act, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';

import { wait } from './app';
import { keyIds } from './keyIds';

// Where the native layout would put things. Keys are 87 by 78, 8 apart, from (8, 350).
const ROWS = ['C<%/', '789*', '456-', '123+', '>0.='];
const AMOUNT_ROWS = ['789', '456', '123', '.<', '0'];
const ELSEWHERE = { x: 100, y: 160, width: 232, height: 80 };

const places = new Map();
const down = new Map();
let responder = null;

export const place = (testID, rect) => places.set(testID, rect);
export const rectOf = (testID) => places.get(testID) ?? ELSEWHERE;

export function placeKeys(top = 350) {
  const keypads = { 'key-': ROWS, 'line-key-': ROWS, 'amount-key-': AMOUNT_ROWS };
  for (const [prefix, rows] of Object.entries(keypads)) {
    rows.forEach((keys, row) =>
      keyIds(keys, prefix).forEach((testID, column) =>
        place(testID, { x: 8 + 95 * column, y: top + 86 * row, width: 87, height: 78 })
      )
    );
  }
}

beforeEach(() => {
  places.clear();
  down.clear();
  responder = null;
  placeKeys();
  place('app', { x: 0, y: 0, width: 10, height: 10 });
  View.prototype.measure.mockImplementation(function (report) {
    const { x, y, width, height } = rectOf(this.props.testID);
    report(0, 0, width, height, x, y);
  });
});

/** The props of a view and of those around it, from the inside out. */
function pathOf(view) {
  if (!view) return [];
  return [...(typeof view.type === 'string' ? [view.props] : []), ...pathOf(view.parent)];
}

function takeResponder(props, event) {
  const blocksScrolling = props.onResponderGrant?.(event) === true;
  responder?.props.onResponderTerminate?.(event);
  responder = { props, blocksScrolling };
}

/** Sends an event as React Native does: the responder is settled first, and then it bubbles. */
function send(phase, finger) {
  const touchOf = ({ identifier, pageX, pageY }) => ({
    identifier,
    pageX,
    pageY,
    timestamp: finger.time ?? performance.now(),
  });
  const touches = [...down.values()].map(touchOf);
  const changed = phase === 'Start' ? [...down.values()].filter(({ isSent }) => !isSent) : [finger];
  changed.forEach((each) => (each.isSent = true));
  const event = { nativeEvent: { changedTouches: changed.map(touchOf), touches } };
  const mayTake = phase === 'Move' || (!responder && !finger.stopsList);
  const taker = mayTake && finger.path.find((props) => props[`on${phase}ShouldSetResponder`]?.());
  act(() => {
    if (taker && taker !== responder?.props) takeResponder(taker, event);
    finger.path.forEach((props) => props[`onTouch${phase}`]?.(event));
  });
  if (down.size === 0) responder = null;
}

/** Lands a finger on a view's centre, or that far from it. 'app' is a place with no control. */
export function land(testID, [across, downwards] = [0, 0], options = {}) {
  const { x, y, width, height } = rectOf(testID);
  const [first] = down.values();
  const finger = {
    ...options,
    identifier: [0, 1, 2].find((free) => !down.has(free)),
    pageX: x + width / 2 + across,
    pageY: y + height / 2 + downwards,
    // Android sends later fingers to the view under the first.
    path:
      Platform.OS === 'android' && first ? first.path : pathOf(screen.getAllByTestId(testID)[0]),
  };
  down.set(finger.identifier, finger);
  // iOS lists fingers that land in the same instant in one event.
  if (!options.withNext) send('Start', finger);

  function end(phase) {
    down.delete(finger.identifier);
    send(phase, finger);
  }
  return {
    move(byX, byY = 0) {
      finger.pageX += byX;
      finger.pageY += byY;
      send('Move', finger);
      return this;
    },
    /** The scroll view around it has begun to scroll. */
    scroll() {
      act(() => takeResponder({}));
      return this;
    },
    lift: () => end('End'),
    cancel: () => end('Cancel'),
    /** Lifts with no event, as from a view that has been removed. */
    vanish: () => end('Unheard'),
  };
}

export async function tap(testID, afterMs = 100, offset = undefined) {
  await wait(afterMs);
  land(testID, offset).lift();
}

/** Whether a native scroll view must leave the fingers that are down alone. */
export const isScrollingBlocked = () =>
  responder.blocksScrolling || responder.props.testID === 'app';
