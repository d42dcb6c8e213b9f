import * as fc from 'fast-check';

import { EMPTY_CALCULATION, listLines, pasteSum, putSum, totalOf } from '@/services/calculator';
import { linesOfEntry, writeHistoryEntry } from '@/services/history';
import { readPastedText } from '@/services/reader';
import { storedHistoryPage } from '@/services/storage/storedHistory';

import { anyKeys, anySteps } from '../support/anySteps';
import { answerOf, linesIn, run } from '../support/engine';

const totalsOf = (entry) => listLines(linesOfEntry(entry), false).map(({ total }) => total);

test('any sum that can be typed has the same lines and answer once saved and opened', () => {
  fc.assert(
    fc.property(fc.oneof(anyKeys, anySteps), (steps) => {
      const { calculation, history, toSave } = run(`${steps}=`);
      fc.pre(toSave?.at(-1)?.isFinished && !toSave.at(-1).onlyIfNew);
      const entry = JSON.parse(JSON.stringify(history[0]));
      const opened = putSum(EMPTY_CALCULATION, linesOfEntry(entry), true).calculation;
      expect(linesIn(opened)).toEqual(linesIn(calculation));
      if (!entry.exactNumbers?.includes(null))
        expect(answerOf(opened)).toEqual(answerOf(calculation));
    }),
    { seed: 20270107, numRuns: 1000 }
  );
});

test.each([
  ['((2 + 3) × 4 + 5) × 6', '150/1', ['2', '5', '20', '25', '150']],
  ['(1234.50 − 10%) × −2', '-22221/10', ['1234.5', '1111.05', '−2222.1']],
  ['10 − −4 + 1e−7', '140000001/10000000', ['10', '14', '14.0000001']],
  ['5 + ≈33.3333333333 × 3', '105/1', ['5', '≈105']],
])('an older entry, %s, opens as lines', (expression, exact, totals) => {
  expect(totalsOf({ expression, exact })).toEqual(totals);
});

test('a ≈ number that is too long to keep is taken as written, and what follows is marked', () => {
  const long = '1/999999999999999/999999999999997/999999999999991';
  const [entry] = run(`1+r(${long})*0=`).history;
  expect(entry.exactNumbers).toEqual([null]);
  expect(totalsOf(entry)).toEqual(['1', '≈1']);
});

test('a pasted number keeps its 20 digits, whose fraction would be too long', () => {
  const { lines } = readPastedText('-0.66666666666666666667 * 3', '.');
  const { history } = run('+0=', pasteSum(EMPTY_CALCULATION, lines).calculation);
  const [stored] = storedHistoryPage('page').decode(JSON.parse(JSON.stringify(history)));
  expect(totalOf(linesOfEntry(stored).at(-1))).toEqual(totalOf(lines.at(-1)));
});

test('an entry’s answer must be a fraction, though its ≈ numbers may be decimals', () => {
  const [entry] = run('1+2=').history;
  expect(storedHistoryPage('page').decode([{ ...entry, exact: '3' }])).toBeNull();
});

test.each(['2 × (3 + 4)', '2 + 3', 'words', '1 ÷ 0'])(
  '%s with the answer 14 has no lines',
  (expression) => {
    expect(linesOfEntry({ expression, exact: '14/1' })).toBeNull();
  }
);

test('Two decimals holds for an entry’s answer and for a result recalled into it', () => {
  expect(writeHistoryEntry(run('r(100/3)+.5=').history[0], true)).toEqual({
    sum: '≈33.33 + 0.5 ≈',
    answer: '33.83',
    rounded: true,
  });
});

test('an unfinished sum that gives way to an opened one is saved, and that one waits on +', () => {
  const lines = linesOfEntry(run('1+2+3C').history[0]);
  const { calculation, toSave } = putSum(run('4+5+6').calculation, lines, false);
  expect(run('7=', calculation).expression).toBe('1 + 2 + 3 + 7 =');
  expect(run('B', calculation).expression).toBe('4 + 5 + 6');
  expect(toSave).toMatchObject([{ isFinished: false }]);
});
