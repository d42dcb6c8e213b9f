import * as fc from 'fast-check';

import {
  fitDisplay,
  fitNumber,
  fitWords,
  heightOf,
  layOutCalculator,
  layOutConverter,
  layOutWindow,
  messageHeight,
  numberHeight,
} from '@/services/layout';
import { localise } from '@/services/numbers';

import { amount, anyFormat, digitCount, expression, widthOf } from '../support/amounts';
import { EN_US } from '../support/engine';
import { anyWindow, fullWindow, isFullWindow, WINDOWS } from '../support/windows';

const SEEDED = { seed: 20270106, numRuns: 500 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
// 50% to 150%, alone and under a larger and the largest system text that fitted text follows.
const SCALES = [5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15]
  .flatMap((tenths) => [1, 1.15, 1.3].map((system) => (tenths / 10) * system))
  .sort((one, other) => one - other);

const areaOf = ([width, height]) => layOutWindow({ width, height }, NO_INSETS).area;
const displayIn = (window, hasTools = true) => layOutCalculator(areaOf(window), hasTools).display;
const rises = (sizes) => sizes.every((size, index) => size >= (sizes[index - 1] ?? 1));

/** Fails with the names of the rules that are broken. */
function expectRules(rules) {
  expect(Object.keys(rules).filter((name) => !rules[name])).toEqual([]);
}

function expectNumberRules(text, fits, width) {
  expectRules({
    'never smaller': rises(fits.map((fit) => fit.fontSize)),
    'decimals never smaller': rises(fits.map((fit) => fit.decimalsSize ?? fit.fontSize)),
    whole: fits.every((fit) => fit.lines.join('') === text && widthOf(fit) <= width),
    'short on one line':
      !/\d/.test(text) || digitCount(text) > 8 || fits.every((fit) => fit.lines.length === 1),
  });
}

const shownAmount = fc.tuple(fc.constantFrom('', '≈'), amount).map((parts) => parts.join(''));
const note = fc.oneof(
  fc.constantFrom(
    null,
    'New sum',
    'Already has a decimal mark',
    '100 numbers is the limit. Press = first'
  ),
  shownAmount.map((number) => `Only ${number} is divided`)
);
const content = fc.oneof(
  { weight: 8, arbitrary: fc.record({ number: shownAmount, sum: expression, note }) },
  fc.record({
    number: fc.constantFrom('Cannot divide by zero', 'Number too large'),
    sum: expression,
    note: fc.constant('Backspace to fix it'),
    isError: fc.constant(true),
  }),
  note.map((words) => ({ number: '0', sum: '', note: words, hasBringBack: true }))
);

test('in any window and at any text size, all that the display holds is whole and legible', () => {
  fc.assert(
    fc.property(anyWindow, fc.boolean(), content, anyFormat, (window, hasTools, held, format) => {
      const room = displayIn(window, hasTools);
      const number = localise(held.number, format);
      const words = localise(held.note ?? '', format);
      const noteWidth = room.width - room.statusHeight;
      const statusHeight = Math.max(room.statusHeight, messageHeight(words, noteWidth, format));
      const fits = SCALES.map((scale) => ({
        ...fitDisplay(room, { ...held, number, statusHeight }, scale, format),
        note: fitWords(
          words,
          { width: noteWidth, height: statusHeight, fontSize: room.base.words * scale },
          format
        ),
      }));

      expectRules({
        positive: fits.every((fit) =>
          [fit.number, fit.sum, fit.note].every(({ fontSize }) => fontSize > 0)
        ),
      });
      if (!isFullWindow(window)) return;

      expectNumberRules(
        number,
        fits.map((fit) => fit.number),
        room.width - fits[0].numberIndent
      );
      const [from100, from150] = [1, 1.5].map((scale) => fits.slice(SCALES.indexOf(scale)));
      expectRules({
        'sum never smaller': rises(fits.map((fit) => fit.sum.fontSize)),
        'note never smaller': rises(fits.map((fit) => fit.note.fontSize)),
        'note of 20': from100.every((fit) => fit.note.fontSize >= 20),
        'error of 20': !held.isError || from150.every((fit) => fit.number.fontSize >= 20),
        'legible number': from100.every((fit) => fit.number.fontSize >= 16),
        'a number of the sum in view':
          held.sum === '' || fits.every((fit) => /\d/.test(fit.sum.shown)),
        'sum no larger than the number': fits.every(
          (fit) => fit.sum.fontSize <= Math.max(20, fit.number.fontSize)
        ),
        'sum within its width': fits.every((fit) => widthOf(fit.sum) <= room.sum.width),
        'all within the height': fits.every(
          (fit) =>
            room.sum.y +
              (held.sum ? heightOf(fit.sum) : 0) +
              numberHeight(fit.number) +
              statusHeight <=
            room.height + 0.01
        ),
      });
    }),
    SEEDED
  );
});

test('an everyday line stays in view beside a note, and is legible', () => {
  const price = fc.stringMatching(/^[1-9]\d{0,2}\.\d\d$/);
  fc.assert(
    fc.property(fullWindow, fc.integer({ min: 2, max: 99 }), price, (window, count, number) => {
      const room = displayIn(window);
      const line = ` + ${count} × ${number}`;
      const statusHeight = Math.max(
        room.statusHeight,
        messageHeight('Already has a decimal mark', room.width - room.statusHeight, EN_US)
      );
      const held = { number, sum: `${'12.99 + '.repeat(30)}1${line}`, statusHeight };
      const { sum } = fitDisplay(room, held, 1.5, EN_US);
      expect(sum.shown).toContain(line);
      expect(sum.fontSize).toBeGreaterThanOrEqual(16);
    }),
    SEEDED
  );
});

test("the converter's numbers follow the same rule", () => {
  fc.assert(
    fc.property(anyWindow, shownAmount, anyFormat, (window, plain, format) => {
      const { number, base } = layOutConverter(areaOf(window));
      const text = localise(plain, format);
      const fits = SCALES.map((scale) =>
        fitNumber(text, { ...number, fontSize: base.number * scale }, format)
      );
      expectNumberRules(text, fits, number.width);
      expect(Math.max(...fits.map(numberHeight))).toBeLessThanOrEqual(number.height);
    }),
    SEEDED
  );
});

test('keys and buttons are 64 or more, and nothing has to scroll', () => {
  fc.assert(
    fc.property(fc.oneof(fullWindow, fc.constantFrom(...WINDOWS)), (window) => {
      const area = areaOf(window);
      const [calculator, converter] = [layOutCalculator(area, true), layOutConverter(area)];
      const targets = [
        calculator.key,
        calculator.tool,
        converter.key,
        converter.button,
        converter.currency,
      ];
      for (const { width, height } of targets)
        expect(Math.min(width, height)).toBeGreaterThanOrEqual(64);
      expect(Math.max(calculator.contentHeight, converter.contentHeight)).toBeLessThanOrEqual(
        area.height
      );
    }),
    SEEDED
  );
});

test.each([
  [[390, 763], 80, 32],
  [[768, 1004], 118, 39],
  [[1024, 748], 144, 48],
])('in %s the base of the number is %d, and of the sum %d', (window, number, sum) => {
  expect(displayIn(window).base).toMatchObject({ number, sum });
});

test.each(WINDOWS)('in %d×%d a short answer grows in proportion to 150%%', (...window) => {
  const room = displayIn(window);
  const held = { number: '36', sum: '12 × 3 =', statusHeight: room.statusHeight };
  const [usual, largest] = [1, 1.5].map((scale) => fitDisplay(room, held, scale, EN_US).number);
  expect(largest.fontSize).toBe(1.5 * usual.fontSize);
});
