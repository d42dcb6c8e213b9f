import * as fc from 'fast-check';

import { fitText, widthInEm } from '@/services/layout';
import { localise } from '@/services/numbers';

import { EN_US } from '../support/engine';

const fit = (text, width, groupMark = ',') => fitText(text, { width, fontSize: 50, groupMark });

test('a number keeps its size, then shrinks, then wraps at 60%', () => {
  expect(fit('1,234', 300)).toEqual({ fontSize: 50, lines: ['1,234'] });
  expect(fit('888,888,888,888', 300)).toEqual({ fontSize: 35, lines: ['888,888,888,888'] });
  expect(fit('−888,888,888,888.888', 300)).toEqual({
    fontSize: 30,
    lines: ['−888,888,888,', '888.888'],
  });
});

test.each([
  ['−888.888.888.888,888', '.', ['−888.888.888.', '888,888']],
  ['−1.23456789012e−88', ',', ['−1.234567890', '12e−88']],
  ['Cannot divide by zero', ',', ['Cannot ', 'divide by ', 'zero']],
])('%s breaks where it is easiest to read', (text, groupMark, lines) => {
  expect(fit(text, text.startsWith('C') ? 200 : 220, groupMark).lines).toEqual(lines);
});

test('no character is lost and no line is too wide', () => {
  const number = fc.stringMatching(/^−?[1-9]\d{0,14}(\.\d{1,14})?$/);
  fc.assert(
    fc.property(number, fc.integer({ min: 120, max: 700 }), (plain, width) => {
      const text = localise(plain, EN_US);
      const { fontSize, lines } = fit(text, width);
      expect(lines.join('')).toBe(text);
      expect(Math.max(...lines.map(widthInEm)) * fontSize).toBeLessThanOrEqual(width);
    }),
    { seed: 20270106 }
  );
});
