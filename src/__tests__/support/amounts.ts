import * as fc from 'fast-check';

import { numberWidthInEm } from '@/services/layout';

const marks = (decimalMark, groupMark, groupsInPairs = false) => ({
  decimalMark,
  groupMark,
  groupsInPairs,
  groupsFourDigits: true,
});

export const anyFormat = fc.constantFrom(
  marks('.', ','),
  marks(',', '.'),
  marks(',', '\u00a0'),
  marks('.', ',', true)
);

/** Locale-free, of 1 to 15 digits, each length as likely as any other. */
export const amount = fc
  .tuple(
    fc.constantFrom('', '−'),
    fc.stringMatching(/^[1-9]\d{14}$/),
    fc.noBias(fc.integer({ min: 1, max: 15 })),
    fc.noBias(fc.integer({ min: 0, max: 15 }))
  )
  .map(([sign, source, length, point]) => {
    const digits = (point === 0 ? `0${source}` : source).slice(0, length);
    const parts = [digits.slice(0, point || 1), digits.slice(point || 1)];
    return sign + parts.filter(Boolean).join('.');
  });

const term = fc
  .tuple(fc.constantFrom(...'+−×÷'), amount, fc.constantFrom('', '', '%'))
  .map(([operator, number, percent]) => ` ${operator} ${number}${percent}`);

export const expression = fc
  .tuple(amount, fc.array(term, { maxLength: 30 }), fc.constantFrom('', ' +', ' ='))
  .map(([first, terms, end]) => first + terms.join('') + end);

export const digitCount = (text) => text.replace(/\D/g, '').length;

export const widthOf = ({ lines, fontSize, decimalsSize = fontSize }) =>
  Math.max(
    ...lines.map((line, index) => numberWidthInEm(line) * (index ? decimalsSize : fontSize))
  );
