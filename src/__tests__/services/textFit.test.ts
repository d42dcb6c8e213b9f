import * as fc from 'fast-check';

import { fitNumber, fitSum, fitWords, heightOf, numberHeight } from '@/services/layout';
import { localise } from '@/services/numbers';

import { amount, digitCount, expression, widthOf } from '../support/amounts';
import { DE_DE, EN_US } from '../support/engine';

const SEEDED = { seed: 20270106, numRuns: 400 };

describe('a number', () => {
  const fit = (text, width, more = {}) => fitNumber(text, { width, fontSize: 50, ...more }, EN_US);
  const [widths, heights] = [fc.integer({ min: 90, max: 700 }), fc.integer({ min: 24, max: 300 })];

  test('keeps its size, shrinks, wraps at 60%, and shrinks again if it must', () => {
    expect(fit('1,234', 300)).toEqual({ fontSize: 50, lines: ['1,234'] });
    expect(fit('888,888,888,888', 300)).toEqual({ fontSize: 33, lines: ['888,888,888,888'] });
    const lines = ['−888,888,888,', '888.888'];
    expect(fit('−888,888,888,888.888', 300)).toEqual({ fontSize: 30, lines });
    expect(fit('−888,888,888,888.888', 300, { height: 72 })).toEqual({ fontSize: 29, lines });
  });

  test('that must be small either way takes no second line for a point or two', () => {
    const text = '−888,888,888,888.888';
    expect(fit(text, 300, { height: 65 })).toEqual({ fontSize: 25, lines: [text] });
  });

  test('of up to 8 digits is as large as fits on one line', () => {
    const short = amount.filter((text) => digitCount(text) <= 8);
    fc.assert(
      fc.property(short, widths, (plain, width) => {
        const text = `≈${localise(plain, EN_US)}`;
        const { lines, fontSize } = fit(text, width, { fontSize: 600 });
        expect(lines).toEqual([text]);
        expect(widthOf({ lines, fontSize })).toBeLessThanOrEqual(width);
        expect(widthOf({ lines, fontSize: fontSize + 1 })).toBeGreaterThan(width);
      }),
      SEEDED
    );
  });

  test.each([
    ['35.3713333333', ['35.37', '13333333'], 50, 27],
    ['−1,234.56789012', ['−1,234.56', '789012'], 42, 24],
    ['0.000123456789012', ['0.00012', '3456789012'], 49, 24],
    ['≈1,403,880.0557142857143', ['≈1,403,880.05', '57142857143'], 28, 14],
  ])(
    '%s keeps two decimals large, and the others follow',
    (text, lines, fontSize, decimalsSize) => {
      expect(fit(text, 225)).toEqual({ lines, fontSize, decimalsSize });
    }
  );

  test.each([
    ['−888.888.888.888,888', DE_DE, ['−888.888.888.', '888,888']],
    ['−1.23456789012e−88', EN_US, ['−1.234567890', '12e−88']],
    ['Cannot divide by zero', EN_US, ['Cannot divide', ' by zero']],
  ])('%s fills its first line, and is all of one size', (text, format, lines) => {
    expect(fitNumber(text, { width: 260, fontSize: 50 }, format)).toEqual({ fontSize: 30, lines });
  });

  test('in any box loses no character, splits no group and does not overflow', () => {
    const number = fc.stringMatching(/^−?[1-9]\d{0,14}(\.\d{1,19})?(e−?\d\d)?$/);
    fc.assert(
      fc.property(number, widths, heights, (plain, width, height) => {
        const text = localise(plain, EN_US);
        const fitted = fit(text, width, { height });
        expect(fitted.lines.join('')).toBe(text);
        expect(fitted.lines.join('\n')).not.toMatch(/^[^.e]*\d\n[\d,.]|e−?\d?\n|\.\d?\n/);
        expect(widthOf(fitted)).toBeLessThanOrEqual(width);
        expect(numberHeight(fitted)).toBeLessThanOrEqual(height);
      }),
      SEEDED
    );
  });
});

describe('a sum', () => {
  const RECEIPT = '12.99 + 4.50 + 0.35 + 107 − 15% =';
  const fit = (text, width, height) => fitSum(text, { width, height, fontSize: 32 }, EN_US);

  test('wraps between its lines, and drops whole ones from its start', () => {
    expect(fit(RECEIPT, 340, 80).lines).toEqual(['12.99 + 4.50 + 0.35', ' + 107 − 15% =']);
    expect(fit(RECEIPT, 340, 40).lines).toEqual(['… + 107 − 15% =']);
    expect(fit('3.49 + 2 × 1.99 + 5', 250, 80).lines).toEqual(['3.49', ' + 2 × 1.99 + 5']);
    expect(fit('3.49 + 2 × 1.99 + 5', 250, 40).lines).toEqual(['… + 5']);
    expect(fit('(48.50 + 15%) ÷ 3', 290, 80).lines).toEqual(['(48.50 + 15%)', ' ÷ 3']);
  });

  test('that is finished shrinks a little to be whole', () => {
    const lines = ['(48.50 + 15%) ÷ 3 ='];
    expect(fit(lines[0], 290, 40)).toMatchObject({ fontSize: 26, lines });
  });

  test('shrinks to 20, then wraps, and then shrinks again to keep its last number', () => {
    const long = '12 + 888888888888';
    expect(fit(long, 260, 40)).toMatchObject({ fontSize: 23, lines: ['… + 888,888,888,888'] });
    const lines = ['12 + 888,888,', '888,888'];
    expect(fit(long, 160, 50)).toMatchObject({ fontSize: 20, lines });
    expect(fit(long, 150, 40)).toMatchObject({ fontSize: 16, lines });
  });

  test('with no height is whole, and wraps inside a line that is too wide', () => {
    expect(fit('+ 12 × 123456.78', 160).lines).toEqual(['+ 12', ' × 123,456.78']);
  });

  test('is always its own end, from an operator on, inside its box, with short numbers whole', () => {
    const [widths, heights] = [
      fc.integer({ min: 120, max: 700 }),
      fc.integer({ min: 25, max: 250 }),
    ];
    fc.assert(
      fc.property(expression, widths, heights, (text, width, height) => {
        const fitted = fit(text, width, height);
        const shown = localise(fitted.shown, EN_US);
        expect(text.endsWith(fitted.shown)).toBe(true);
        if (fitted.shown !== text) expect(fitted.shown).toMatch(/^ [+−×÷] /);
        expect(fitted.lines.join('')).toBe((fitted.shown === text ? '' : '…') + shown);
        const short = shown.match(/[\d,.]+/g).filter((number) => digitCount(number) <= 8);
        expect(fitted.lines.join('\n').match(/[\d,.]+/g)).toEqual(expect.arrayContaining(short));
        expect(widthOf(fitted)).toBeLessThanOrEqual(width);
        expect(heightOf(fitted)).toBeLessThanOrEqual(height);
      }),
      SEEDED
    );
  });
});

test('a sentence wraps before it shrinks', () => {
  const fit = (room) =>
    fitWords('Type a number first', { width: 130, fontSize: 20, ...room }, EN_US);
  const lines = ['Type a ', 'number first'];
  expect(fit({})).toEqual({ fontSize: 20, lines });
  expect(fit({ height: 45 })).toEqual({ fontSize: 18, lines });
});
