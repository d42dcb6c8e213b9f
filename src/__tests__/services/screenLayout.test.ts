import * as fc from 'fast-check';

import {
  fitButtons,
  fitDisplay,
  fitKeyLabel,
  fitSum,
  heightOf,
  layOutCalculator,
  layOutConverter,
  layOutWindow,
  numberWidthInEm,
} from '@/services/layout';
import { localise } from '@/services/numbers';

import { EN_US } from '../support/engine';
import { WINDOWS } from '../support/windows';

const SEEDED = { seed: 20270106, numRuns: 400 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
// 50% to 150%, and on up to 150% under the system's largest text.
const SCALES = [0.5, 0.6, 0.7, 0.8, 0.9, 1, 1.1, 1.2, 1.3, 1.4, 1.5, 1.7, 1.95];

const areaOf = ([width, height]) => layOutWindow({ width, height }, NO_INSETS).area;
const calculator = (window, scale) => layOutCalculator(areaOf(window), scale, true);
const widthOf = ({ lines, fontSize }) => Math.max(0, ...lines.map(numberWidthInEm)) * fontSize;

const number = fc.stringMatching(/^−?[1-9]\d{0,7}(\.\d{1,7})?%?$/);
const term = fc.tuple(fc.constantFrom(...'+−×÷'), number).map((parts) => ` ${parts.join(' ')}`);
const sum = fc
  .tuple(number, fc.array(term, { maxLength: 30 }), fc.constantFrom('', ' +', ' ='))
  .map(([first, terms, end]) => first + terms.join('') + end);

describe('the sum', () => {
  const RECEIPT = '12.99 + 4.50 + 0.35 + 107 − 15% =';
  const fit = (text, width, height) => fitSum(text, { width, height, fontSize: 32 }, EN_US);

  test('wraps between numbers, and drops whole ones from its start', () => {
    expect(fit(RECEIPT, 340, 80).lines).toEqual(['12.99 + 4.50 + 0.35', ' + 107 − 15% =']);
    expect(fit(RECEIPT, 340, 40).lines).toEqual(['… + 107 − 15% =']);
  });

  test('shrinks to 20 and then wraps to keep its last number, but never shows a part of it', () => {
    const long = '1 + 888888888888';
    expect(fit(long, 260, 40)).toMatchObject({ fontSize: 23, lines: ['1 + 888,888,888,888'] });
    expect(fit(long, 160, 50)).toMatchObject({ fontSize: 20, lines: ['… + 888,', '888,888,888'] });
    expect(fit(long, 160, 40).lines).toEqual(['…']);
  });

  test('is always its own end, from an operator on, and inside its box', () => {
    const [widths, heights] = [
      fc.integer({ min: 120, max: 700 }),
      fc.integer({ min: 25, max: 250 }),
    ];
    fc.assert(
      fc.property(sum, widths, heights, (text, width, height) => {
        const fitted = fit(text, width, height);
        expect(text.endsWith(fitted.shown)).toBe(true);
        if (fitted.shown !== text) expect(fitted.shown).toMatch(/^( [+−×÷] |$)/);
        expect(fitted.lines.join('')).toBe(
          (fitted.shown === text ? '' : '…') + localise(fitted.shown, EN_US)
        );
        expect(widthOf(fitted)).toBeLessThanOrEqual(width);
        expect(heightOf(fitted)).toBeLessThanOrEqual(height);
      }),
      SEEDED
    );
  });
});

test('whatever the display holds, its parts fit together and the number can be read', () => {
  const note = fc.record({
    words: fc.constantFrom('≈ rounded', '× takes only the last part. For the total, press = first'),
    kind: fc.constantFrom('refusal', 'help', 'aside'),
  });
  const content = fc.record({
    number: fc.record({ text: number, rounded: fc.boolean() }),
    sum,
    note: fc.option(note),
    hasState: fc.boolean(),
    hasListIcon: fc.constant(true),
  });
  const [windows, scales] = [fc.constantFrom(...WINDOWS), fc.constantFrom(...SCALES)];
  fc.assert(
    fc.property(windows, scales, content, (window, scale, shown) => {
      const room = calculator(window, scale).display;
      const fit = fitDisplay(room, shown, EN_US);
      const above = fit.sumInset.top + (room.isNarrow && shown.hasState ? room.stateSize : 0);
      const parts = [fit.sum, fit.note, fit.number].filter(Boolean).map(heightOf);
      expect(parts.reduce((total, part) => total + part, above)).toBeLessThanOrEqual(
        room.height + 0.01
      );
      expect(fit.sum.fontSize).toBeLessThanOrEqual(Math.max(20, fit.number.fontSize));
      expect(fit.number.lines.join('')).toBe(localise(shown.number.text, EN_US));
      expect(fit.number.fontSize).toBeGreaterThanOrEqual(Math.min(18, room.numberSize * 0.6));
    }),
    SEEDED
  );
});

test('a refusal pushes no number of the sum out of view', () => {
  const room = calculator([390, 763], 1).display;
  const content = {
    number: { text: '1', rounded: false },
    sum: `${'12.99 + '.repeat(30)}1`,
    note: null,
  };
  const shownWith = (kind) =>
    fitDisplay(room, { ...content, note: kind && { kind, words: 'Type a number first' } }, EN_US)
      .sum.shown.length;
  expect(shownWith('help')).toBeLessThan(shownWith(null));
  expect(shownWith('refusal')).toBeGreaterThanOrEqual(shownWith(null));
});

test.each([
  [[390, 763], 80, 32],
  [[768, 1004], 144, 48],
  [[1024, 748], 144, 48],
])('in %s the base of the number is %d, and of the sum %d', (window, numberSize, sumSize) => {
  expect(calculator(window, 1).display).toMatchObject({ numberSize, sumSize });
  expect(calculator(window, 1.5).display.numberSize).toBe(1.5 * numberSize);
});

describe.each(WINDOWS)('%d×%d', (...window) => {
  const area = areaOf(window);

  test('keys are 64 or more, and nothing has to scroll, at any text size', () => {
    for (const scale of SCALES) {
      for (const { key, contentHeight } of [
        calculator(window, scale),
        layOutConverter(area, scale),
      ]) {
        expect(Math.min(key.width, key.height)).toBeGreaterThanOrEqual(64);
        expect(contentHeight).toBeLessThanOrEqual(area.height);
      }
    }
  });

  test('at 100% an everyday price is on one line, beside its operator', () => {
    const price = { number: { text: '1999.99', rounded: false }, sum: '1 + 1999.99', note: null };
    const fit = fitDisplay(calculator(window, 1).display, { ...price, hasState: true }, EN_US);
    expect(fit.number.lines).toEqual(['1,999.99']);
  });

  test('words on buttons grow with the text size, and never shrink as it rises', () => {
    const rows = SCALES.map((scale) => {
      const { tool, toolTextSize, key } = calculator(window, scale);
      const { button, textSize } = layOutConverter(area, scale);
      return [
        fitButtons(['History'], tool, toolTextSize).fontSize,
        fitButtons(['Swap'], button, textSize).fontSize,
        fitKeyLabel({ caption: 'Convert' }, key, scale).captionSize,
      ];
    });
    for (const sizes of rows[0].map((_, column) => rows.map((row) => row[column]))) {
      expect(sizes).toEqual([...sizes].sort((one, other) => one - other));
      expect(sizes.at(-1)).toBeGreaterThan(sizes[0]);
    }
  });
});
