import * as fc from 'fast-check';

import { storedCalculation } from '@/services/storage/storedCalculation';

import { restarted, run } from '../support/engine';
import { expectLineGivesResult } from '../support/schoolOrder';

/** Opens what version 1 stored after these keys. */
function versionOne(keys, fields = {}) {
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
  return storedCalculation.decode(data, 1).calculation;
}

describe('a sum stored by version 1', () => {
  const NESTED = '2+3*4+5*6';

  test.each([
    ['', '((2 + 3) × 4 + 5) × 6', '6'],
    ['=', '((2 + 3) × 4 + 5) × 6 =', '150'],
    ['+1*2=', '((2 + 3) × 4 + 5) × 6 + 1 × 2 =', '152'],
    ['<', '((2 + 3) × 4 + 5) ×', '25'],
    ['</5=', '((2 + 3) × 4 + 5) ÷ 5 =', '5'],
    ['<+*6=', '(2 + 3) × 4 + 5 × 6 =', '50'],
    ['<<*6=', '(2 + 3) × 4 + 5 × 6 =', '50'],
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

  test('keeps its brackets when the × that follows them is removed', () => {
    expect(run('x(3)', versionOne('2+3*4/5')).expression).toBe('(2 + 3) ÷ 5');
  });

  test('gains no brackets that it did not show', () => {
    expect(run('c(2)+=', versionOne('2*3*4')).expression).toBe('2 + 3 × 4');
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
          expect(restarted(state.calculation)).toEqual(state.calculation);
        }
      ),
      { seed: 20270106, numRuns: 500 }
    );
  });
});

describe('damage to one part spares the others', () => {
  const { calculation } = run('1+2C3+4c(2)*5');
  const { sum, change, kept } = calculation;
  const empty = run('').calculation.sum;
  const dividedByZero = ['1', '0'].map((entry) => ({ entry, percent: false, operator: '/' }));

  test.each([
    [{ kept: { terms: 7 } }, { sum, change, kept: empty }],
    [{ change: { index: 2, operator: null, operand: null } }, { sum, change: null, kept }],
    [{ change: { index: 0, operator: '*', operand: null } }, { sum, change: null, kept }],
    [{ terms: dividedByZero }, { sum: empty, change: null, kept }],
  ])('%j', (damage, expected) => {
    const data = { ...storedCalculation.encode({ calculation }), ...damage };
    expect(storedCalculation.decode(data, 2).calculation).toEqual(expected);
  });
});

test('a digit encodes neither the earlier numbers nor the kept sum again', () => {
  const { calculation } = run('1+2C3+4');
  const [before, after] = [calculation, run('5', calculation).calculation].map((state) =>
    storedCalculation.encode({ calculation: state })
  );
  expect(after.terms).toBe(before.terms);
  expect(after.kept).toBe(before.kept);
});
