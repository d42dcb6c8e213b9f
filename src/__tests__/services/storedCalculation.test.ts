import * as fc from 'fast-check';

import { storedCalculation } from '@/services/storage/storedCalculation';

import { lasting, restarted, run } from '../support/engine';
import { expectLineGivesResult } from '../support/schoolOrder';

/** Opens what an earlier version stored after these keys. */
function opened(version, keys, fields = {}) {
  const terms = Array.from(
    keys.matchAll(/([\d.]+)(%?)([-+*/]?)/g),
    ([, entry, percent, operator]) => ({
      entry,
      percent: percent === '%',
      operator,
    })
  );
  const { entry = '', percent = false } = terms.at(-1).operator ? {} : terms.pop();
  const data = { terms, current: { entry, percent }, evaluated: false, failedKey: null, ...fields };
  return storedCalculation.decode(data, version).calculation;
}

const versionOne = (keys, fields) => opened(1, keys, fields);

describe('a sum stored by version 1', () => {
  const NESTED = '2+3*4+5*6';

  test.each([
    ['', '((2 + 3) × 4 + 5) × 6', '6'],
    ['=', '((2 + 3) × 4 + 5) × 6 =', '150'],
    ['+1*2=', '((2 + 3) × 4 + 5) × 6 + 1 × 2 =', '152'],
    ['<', '((2 + 3) × 4 + 5) ×', '25'],
    ['</5=', '((2 + 3) × 4 + 5) ÷ 5 =', '5'],
    ['<+*6=', '((2 + 3) × 4 + 5) × 6 =', '150'],
    ['<<<*6=', '(2 + 3) × 4 + 5 × 6 =', '50'],
    ['c(2)8==', '((2 + 8) × 4 + 5) × 6 =', '270'],
    ['c(3)+==', '(2 + 3 + 4 + 5) × 6 =', '84'],
    ['x(4)=', '(2 + 3) × 4 × 6 =', '120'],
    ['x(2)=', '(2 × 4 + 5) × 6 =', '78'],
    ['CB=', '((2 + 3) × 4 + 5) × 6 =', '150'],
  ])('then "%s" reads %s', (steps, expression, display) => {
    expect(run(steps, versionOne(NESTED))).toMatchObject({ expression, display });
    expect(run(steps, restarted(versionOne(NESTED)))).toMatchObject({ expression, display });
  });

  test('keeps its answer, or its error', () => {
    expect(run('', versionOne(NESTED, { evaluated: true })).display).toBe('150');
    const failed = versionOne('120+30/0', { failedKey: '=' });
    expect(run('', failed)).toMatchObject({
      expression: '(120 + 30) ÷ 0',
      error: 'Cannot divide by zero',
    });
    expect(run('<<5=', failed).display).toBe('30');
  });

  test('keeps its brackets when a line inside them is removed', () => {
    expect(run('x(3)', versionOne('2+3+4/5')).expression).toBe('(2 + 3) ÷ 5 +');
  });

  test('gains no brackets that it did not show', () => {
    expect(run('a(1)1=', versionOne('2*3*4')).expression).toBe('2 × 3 × 4 + 1 +');
  });

  test('reads true whatever is done to it', () => {
    const step = fc.constantFrom(...'12+-*/%=<', 'c(2)', 'c(3)', 'c(4)', 'x(1)', 'x(2)', 'x(3)');
    fc.assert(
      fc.property(
        fc.stringMatching(/^[1-9]([-+*/][1-9]%?){2,7}$/),
        fc.array(step),
        (keys, steps) => {
          const state = run(`${steps.join('')}==`, versionOne(keys));
          fc.pre(state.justEvaluated && !/[≈e]/.test(state.expression));
          expectLineGivesResult(state);
          expect(restarted(state.calculation)).toEqual(lasting(state.calculation));
        }
      ),
      { seed: 20270106, numRuns: 500 }
    );
  });
});

describe('a sum stored by version 2', () => {
  const operand = (entry, percent = false) => ({ entry, percent });

  test.each([
    ['3.49+2*1.99-10%/2', {}, '(3.49 + 2 × 1.99 − 10%) ÷ 2', '2'],
    ['2+3*', {}, '2 + 3 ×', '3'],
    ['2+3*4', { evaluated: true }, '2 + 3 × 4 =', '14'],
    ['120+30/0', { failedKey: '+' }, '120 + 30 ÷ 0', 'Cannot divide by zero'],
  ])('%s with %j reads %s', (keys, fields, expression, display) => {
    expect(run('', opened(2, keys, fields))).toMatchObject({ expression, display });
  });

  test.each([
    ['1+2+3', 1, null, null, '7=', '1 + 7 + 3 ='],
    ['1+2*3+4', 1, null, operand('5'), '=', '1 + 5 × 3 + 4 ='],
    ['1+2*3+4', 1, null, operand('5.'), '=', '1 + 5 × 3 + 4 ='],
    ['1+2*3+4', 2, null, operand('5.'), '5=', '1 + 2 × 5.5 + 4 ='],
    ['1+2+3', 1, '*', null, '=', '1 × 2 + 3 ='],
    ['1+2*3+4', 2, '-', null, '=', '1 + 2 − 3 + 4 ='],
    ['6*2', 1, '*', operand('-'), '=', '6 × −2 ='],
    ['12+1', 0, null, operand(''), '=', '12 + 1 ='],
    ['200+10%/2', 1, null, operand('10'), '=', '200 + 10 ÷ 2 ='],
    ['200+10/2', 1, null, operand('10', true), '=', '(200 + 10%) ÷ 2 ='],
    ['6/2', 1, null, operand('0'), '.5=', '6 ÷ 0.5 ='],
    ['1+2+3', 1, '*', operand('9'), 'C', '1 + 2 + 3 ='],
  ])(
    '%s, in a change of number %d to %s %j, then %s',
    (keys, index, operator, typed, then, expression) => {
      const change = { index, operator, operand: typed };
      const calculation = opened(2, keys, { evaluated: true, change });
      expect(calculation.edit).not.toBeNull();
      expect(run(then, restarted(calculation)).expression).toBe(expression);
    }
  );
});

describe('damage to one part spares the others', () => {
  const { calculation } = run('1+2C3+4c(2)*5');
  const { sum, edit, kept } = calculation;
  const stored = storedCalculation.encode({ calculation });
  const empty = run('').calculation.sum;
  const lines = (...texts) =>
    texts.map((text) => ({ terms: [{ operator: text[0], entry: text.slice(1) }] }));

  test.each([
    [{ kept: { lines: 7 } }, { sum, edit, kept: empty }],
    [{ kept: { lines: lines('*2') } }, { sum, edit, kept: empty }],
    [{ kept: { lines: lines('+', '+2') } }, { sum, edit, kept: empty }],
    [{ kept: { lines: [{ terms: [] }] } }, { sum, edit, kept: empty }],
    [{ edit: { ...stored.edit, index: 2 } }, { sum, edit: null, kept }],
    [{ edit: { ...stored.edit, index: 0, lines: lines('*2') } }, { sum, edit: null, kept }],
    [{ sum: { lines: lines('+1', '/0', '+1') } }, { sum: empty, edit: null, kept }],
  ])('%j', (damage, expected) => {
    expect(storedCalculation.decode({ ...stored, ...damage }, 3).calculation).toEqual(expected);
  });
});

test('a digit encodes neither the earlier lines nor the kept sum again', () => {
  const { calculation } = run('1+2C3+4');
  const [before, after] = [calculation, run('5', calculation).calculation].map((state) =>
    storedCalculation.encode({ calculation: state })
  );
  expect(after.sum.lines[0]).toBe(before.sum.lines[0]);
  expect(after.kept).toBe(before.kept);
});
