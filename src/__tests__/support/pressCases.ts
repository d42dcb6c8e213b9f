// One table for Jest, as iOS and Android, and for Chromium. A `hand` is each runner's own.

/** After 0, 1 and 2 presses, the text of `shownIn` matches `after[0]`, `[1]` and `[2]`. */
export const CONTROLS = {
  key: { path: [], testID: 'key-5', shownIn: 'calc-display', after: [/^0$/, /^5$/, /^55$/] },
  button: {
    path: ['tab-settings'],
    testID: 'feedbackMs-up',
    shownIn: 'app',
    after: [/300 ms/, /350 ms/, /400 ms/],
  },
  // It opens another screen, where a second press would choose a profile.
  row: {
    path: ['tab-settings'],
    testID: 'open-profiles',
    shownIn: 'app',
    after: [/^(?!.*Low Sensory)/s, /Profiles\s*Default.*Low Sensory/s],
  },
  switch: {
    path: ['tab-settings'],
    testID: 'confirmSwap',
    shownIn: 'confirmSwap',
    after: [/Off$/, /On$/, /Off$/],
  },
};

/** Lands, then moves by each pair and waits for each number of milliseconds, then lifts. */
const stroke =
  (...steps) =>
  async (hand) => {
    await hand.land();
    for (const step of steps) await (Array.isArray(step) ? hand.move(...step) : hand.wait(step));
    await hand.lift();
  };

const twice =
  (apartMs, first = stroke(), second = stroke()) =>
  async (hand) => {
    await first(hand);
    await hand.wait(apartMs);
    await second(hand);
  };

const IGNORE_REPEATS = { repeatGuardMs: 600 };
const POINTERS = ['finger', 'mouse'];
const UNFILTERED = ['keyboard', 'assistive click'];

// The presses that count are for a key, a button, a row and a switch; null where it makes no sense.
// prettier-ignore
const CASES = [
  ['one press', [...POINTERS, ...UNFILTERED], stroke(), [1, 1, 1, 1]],
  ['a slow press', [...POINTERS, 'keyboard'], stroke(1100), [1, 1, 1, 1]],
  ['a drift of 28 pt', POINTERS, stroke([14, 0], [14, 0]), [1, 1, 1, 1]],
  ['a slide off', POINTERS, stroke([-40, 0], [0, -120]), [0, 0, 0, 0]],
  ['a slide off and back', ['mouse'], stroke([0, -120], [0, 120]), [1, 1, 1, 1]],
  ['a bounce', POINTERS, twice(60), [2, 2, 1, 1]],
  ['a bounce after a slow press', POINTERS, twice(60, stroke(700)), [2, 2, 1, 1]],
  ['a bounce that stays down', POINTERS, twice(60, stroke(), stroke(700)), [2, 2, 1, 1]],
  ['a second press after 490 ms', POINTERS, twice(490), [2, 2, 1, 1]],
  ['a second press after 510 ms', POINTERS, twice(510), [2, 2, null, 2]],
  ['a repeat within the setting', POINTERS, twice(590), [1, 1, 1, 1], IGNORE_REPEATS],
  ['a repeat after the setting', POINTERS, twice(610), [2, 2, 1, 1], IGNORE_REPEATS],
  ['a repeat after both guards', POINTERS, twice(1110), [2, 2, null, 2], IGNORE_REPEATS],
  ['a repeat at once', UNFILTERED, twice(1), [2, 2, null, 2], IGNORE_REPEATS],
];

export function pressCases(way) {
  return Object.entries(CONTROLS).flatMap(([kind, control], column) =>
    CASES.filter(([, ways, , counts]) => ways.includes(way) && counts[column] !== null).map(
      ([name, , act, counts, settings]) => ({
        ...control,
        title: `${way}, ${kind}: ${name} counts ${counts[column]}`,
        act,
        settings,
        expected: control.after[counts[column]],
      })
    )
  );
}
