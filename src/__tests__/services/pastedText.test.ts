import * as fc from 'fast-check';

import { copyTextOf, EMPTY_CALCULATION, pasteNumber, pasteSum } from '@/services/calculator';
import { forClipboard, localise, numberFormatOf, toDecimal } from '@/services/numbers';
import { readPastedText } from '@/services/reader';

import { anyKeys } from '../support/anySteps';
import { answerOf, readTable, restarted, run } from '../support/engine';

fc.configureGlobal({ seed: 20270107, numRuns: 400 });

function formatOf(languageTag) {
  const parts = new Intl.NumberFormat(languageTag).formatToParts(12345.5);
  const markOf = (kind) => parts.find(({ type }) => type === kind).value;
  return numberFormatOf({
    languageTag,
    decimalSeparator: markOf('decimal'),
    digitGroupingSeparator: markOf('group'),
  });
}

const anyFormat = fc.constantFrom(
  ...['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'es-ES', 'ar-EG'].map(formatOf)
);

/** Pastes into an empty calculator and presses =. */
function pasted(text, decimalMark = '.') {
  const { number, lines, refusal } = readPastedText(text, decimalMark);
  if (refusal) return { refusal };
  const outcome = lines
    ? pasteSum(EMPTY_CALCULATION, lines)
    : pasteNumber(EMPTY_CALCULATION, number);
  if (outcome.refusal) return outcome;
  const state = run('=', outcome.calculation);
  return { ...state, value: toDecimal(answerOf(state.calculation)).toFixed() };
}

test.each(readTable('pasted-text.tsv'))(
  'in $locale, "$text" is $value',
  ({ locale, text, value }) => {
    expect(pasted(JSON.parse(`"${text}"`), formatOf(locale).decimalMark).value ?? 'refused').toBe(
      value
    );
  }
);

test.each([
  ['usd 12.50', '12.50'],
  ['12.50eur', '12.50'],
  ['R$ 1.234,50', '1234.50'],
  ['Rs.500', '500'],
  ['1 299 kr.', '1299'],
  ['12,99 zł', '12.99'],
  ['€ 45,–', '45'],
  ['€ 1.234,-', '1234'],
  ['+$4.00', '4.00'],
  ['$-4.00', '−4.00'],
  ['45,90- €', '−45.90'],
  ['\ufeff\u200e１２．５\u00a0', '12.5'],
  ['١٬٢٣٤٫٥', '1234.5'],
  ['.5', '0.5'],
  ['007', '7'],
  ['1234,567', '1234.567'],
  ['1 234,567', '1234.567'],
  ['15%', '15%'],
  ['1.5E3', '1500'],
  ['3X$4·2', '3 × 4 × 2'],
  ['10-5-2', '10 − 5 − 2'],
  ['100/5/20', '100 ÷ 5 ÷ 20'],
  ['1.05-0.05-12', '1.05 − 0.05 − 12'],
  ['5 + -3 * -2', '5 + −3 × −2'],
  ['48 + 15% / 2', '(48 + 15%) ÷ 2'],
  ['((2+3)*4+5)*6', '((2 + 3) × 4 + 5) × 6'],
  ['Shop\r\nPrice\t\r\n\t4.20\t\r\n \r1 200\u20280.50-\n', '4.20 + 1200 − 0.50'],
  ['3.49\n+ 2 × 1.99\n− 10%\n=', '3.49 + 2 × 1.99 − 10%'],
])('%j reads as %s', (text, expression) => {
  expect(pasted(text).expression).toBe(`${expression} =`);
});

test.each([
  [' \n', 'Clipboard empty or denied'],
  ['Hello', 'That text has no number'],
  ['1,234,56', '“1,234,56” is not a number'],
  ['1.234 567', '“1.234 567” is not a number'],
  ['2k€', "Can't use “k” in a sum"],
  ['2M$', "Can't use “M” in a sum"],
  ['50¢', "Can't use “¢” in a sum"],
  ['5²', "Can't use “²” in a sum"],
  ['4.20\n1.05\nTotal 5.25', "Can't use “Total” in a sum"],
  ['2+3=5', "Can't use “=” in a sum"],
  ['12€50', 'An operator is missing'],
  ['1\t234', 'An operator is missing'],
  ['5 +', 'A number is missing'],
  ['5 -', 'A number is missing'],
  ['2**3', 'A number is missing'],
  ['5 - -3', 'Two minus signs in a row'],
  ['(12.50) × 2', "Can't use these brackets"],
  ['(2 + 3) × (4 + 5)', "Can't use these brackets"],
  ['2 + 3) × 4', "Can't use these brackets"],
  ['12/03/2026', 'That looks like a date'],
  ['3/12/26', 'That looks like a date'],
  ['12.03.2026', 'That looks like a date'],
  ['03/2026', 'That looks like a date'],
  ['09:30', 'That looks like a time'],
  ['9:05', 'That looks like a time'],
  ['12:30\n4.50', 'Put one amount on each line'],
  ['5/0', 'Cannot divide by zero'],
  ['1e100', 'Number too large'],
  ['1e99999999999999999999', 'Number too large'],
  ['1e-100', 'Number too small'],
  ['1e-99999999999999999999', 'Number too small'],
  ['1\n'.repeat(101), '100 numbers is the limit'],
  [`1${' '.repeat(10_000)}`, 'That text is too long'],
])('text %# is refused, with its cause', (text, refusal) => {
  expect(pasted(text)).toEqual({ refusal });
});

const pastedAfter = (keys, text) =>
  pasteNumber(run(keys).calculation, readPastedText(text, '.').number);

test.each(['10-', '10-4', '-', '5*-', '10-4=c(2)', '-6+2=c(1)'])(
  'after %s, a negative amount is refused',
  (keys) => {
    const { calculation } = run(keys);
    expect(pastedAfter(keys, '-3')).toEqual({ calculation, refusal: 'Two minus signs in a row' });
  }
);

test.each([
  ['10+', '-3', '', '10 + −3'],
  ['10-4=', '-3', '', '−3'],
  ['5*-', '12.50', '', '5 × −12.50'],
  ['10+', '12.50', '7', '10 + 7'],
  ['10+', '12.50', '<', '10 +'],
  ['10+4=c(2)', '12.50', '7=', '10 + 7 ='],
])('after %s, pasting %s and pressing "%s" acts as a recall', (before, text, after, expression) => {
  expect(run(after, pastedAfter(before, text).calculation).expression).toBe(expression);
});

test('text at the limits is read', () => {
  expect(pasted('1.5\n'.repeat(100)).value).toBe('150');
  expect(pasted(`0.${'3'.repeat(9998)}`)).toMatchObject({
    display: '0.333333333333',
    rounded: true,
  });
});

test('Copy and then Paste gives the same 20 digits in every locale', () => {
  fc.assert(
    fc.property(anyKeys, anyFormat, (keys, format) => {
      const copied = copyTextOf(run(`${keys}/7=`).calculation, false);
      fc.pre(copied !== null);
      const { calculation } = pasted(forClipboard(copied, format), format.decimalMark);
      expect(copyTextOf(calculation, false)).toBe(copied);
    })
  );
});

test('an expression as it is shown pastes back as itself', () => {
  fc.assert(
    fc.property(anyKeys, anyFormat, (keys, format) => {
      const { expression, justEvaluated } = run(`${keys}=`);
      fc.pre(justEvaluated && !expression.includes('− −'));
      expect(pasted(localise(expression, format), format.decimalMark).expression).toBe(expression);
    })
  );
});

test('any text gives a value that can be stored, or a refusal', () => {
  const nearlyASum = fc.string({ unit: fc.constantFrom(...'0123456789912..,, +-*/%()e$\n=≈x:') });
  fc.assert(
    fc.property(fc.oneof(nearlyASum, fc.string({ unit: 'binary' })), anyFormat, (text, format) => {
      const { value, refusal, calculation } = pasted(text, format.decimalMark);
      expect(value ?? refusal).toMatch(value ? /^-?\d+(\.\d+)?$/ : /[a-z]/);
      if (value) expect(restarted(calculation).sum).toEqual(calculation.sum);
    }),
    { numRuns: 3000 }
  );
});
