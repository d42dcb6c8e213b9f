import * as fc from 'fast-check';

import { fitText, fitWords, heightOf, numberWidthInEm } from '@/services/layout';
import { localise } from '@/services/numbers';

import { EN_US } from '../support/engine';

const SEEDED = { seed: 20270106 };
const fit = (text, width, more = {}) =>
  fitText(text, { width, fontSize: 50, groupMark: ',', ...more });

test('a number keeps its size, shrinks, wraps at 60%, and shrinks again if it must', () => {
  expect(fit('1,234', 300)).toEqual({ fontSize: 50, lines: ['1,234'] });
  expect(fit('888,888,888,888', 300)).toEqual({ fontSize: 33, lines: ['888,888,888,888'] });
  const lines = ['−888,888,', '888,888.888'];
  expect(fit('−888,888,888,888.888', 300)).toEqual({ fontSize: 30, lines });
  expect(fit('−888,888,888,888.888', 300, { height: 72 })).toEqual({ fontSize: 29, lines });
});

test('a number that must be small either way takes no second line for a point or two', () => {
  const text = '−888,888,888,888.888';
  expect(fit(text, 300, { height: 65 })).toEqual({ fontSize: 25, lines: [text] });
});

test.each([
  ['−888.888.888.888,888', '.', ['−888.888.', '888.888,888']],
  ['−1.23456789012e−88', ',', ['−1.234567', '89012e−88']],
  ['Cannot divide by zero', ',', ['Cannot divide', ' by zero']],
])('%s breaks where it is easiest to read', (text, groupMark, lines) => {
  expect(fit(text, 260, { groupMark }).lines).toEqual(lines);
});

test('in any box, no character is lost, no group is split and nothing overflows', () => {
  const number = fc.stringMatching(/^−?[1-9]\d{0,14}(\.\d{1,19})?(e−?\d\d)?$/);
  const [widths, heights] = [fc.integer({ min: 90, max: 700 }), fc.integer({ min: 24, max: 300 })];
  fc.assert(
    fc.property(number, widths, heights, (plain, width, height) => {
      const text = localise(plain, EN_US);
      const fitted = fit(text, width, { height });
      const { fontSize, lines } = fitted;
      expect(lines.join('')).toBe(text);
      expect(lines.join('\n')).not.toMatch(/^[^.e]*\d\n[\d,.]|e−?\d?\n|\.\n/);
      expect(Math.max(...lines.map(numberWidthInEm)) * fontSize).toBeLessThanOrEqual(width);
      expect(heightOf(fitted)).toBeLessThanOrEqual(height);
    }),
    SEEDED
  );
});

test('a sentence wraps before it shrinks', () => {
  const sentence = 'Type a number first';
  const lines = ['Type a ', 'number first'];
  expect(fitWords(sentence, { width: 150, fontSize: 20 })).toEqual({ fontSize: 20, lines });
  expect(fitWords(sentence, { width: 150, height: 45, fontSize: 20 })).toEqual({
    fontSize: 18,
    lines,
  });
});
