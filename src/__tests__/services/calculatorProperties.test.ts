import * as fc from 'fast-check';

import { rowsOf } from '@/services/calculator';

import { restarted, run } from '../support/engine';
import { expectLineGivesResult, pairOf } from '../support/schoolOrder';

fc.configureGlobal({ seed: 20270106, numRuns: 300 });

const number = fc.stringMatching(/^([1-9]\d{0,5}(\.\d{1,5})?|0\.\d{0,3}[1-9])$/);
const step = fc.record({
  operator: fc.constantFrom('+', '-', '*', '/'),
  number,
  negative: fc.boolean(),
  percent: fc.boolean(),
});
const chain = fc.tuple(number, fc.array(step, { minLength: 1, maxLength: 9 }));
const textOf = ({ operator, number, negative }) =>
  negative && '*/'.includes(operator) ? `-${number}` : number;
const rowKeys = (s) => s.operator + textOf(s) + (s.percent ? '%' : '');
const keysOf = ([first, steps], ending = '=') => first + steps.map(rowKeys).join('') + ending;
const ending = fc.constantFrom('', '=', '+', '*', '/-');

const anyKeys = fc
  .array(fc.constantFrom(...'00123456789.+-*/%=<HC', '999999999999999*', '.00000000000001*'), {
    maxLength: 40,
    size: 'max',
  })
  .map((keys) => keys.join(''));

const anySteps = fc
  .array(
    fc.oneof(
      {
        weight: 3,
        arbitrary: fc.constantFrom(...'0123.+-*/+*%=<', '7+', '4*', '999999999999999*'),
      },
      fc.constantFrom(...'HCB', 'c(1)', 'c(2)', 'c(3)', 'x(1)', 'x(2)', 'x(3)', 'r(1/4)', 'r(-7)')
    ),
    { maxLength: 30, size: 'max' }
  )
  .map((steps) => steps.join(''));

test('the expression line, read by the school order, gives the result', () => {
  fc.assert(
    fc.property(chain, (typed) => {
      expectLineGivesResult(run(keysOf(typed)));
    })
  );
});

test('the display is marked ≈ exactly when it differs from the result', () => {
  fc.assert(
    fc.property(chain, (typed) => {
      const { display, rounded, calculation } = run(keysOf(typed));
      fc.pre(!display.includes('e'));
      const [shown, scale] = pairOf(display);
      const { s, n, d } = calculation.sum.result.fraction;
      expect(rounded).toBe(shown * d !== s * n * scale);
    })
  );
});

test('a double press is harmless', () => {
  fc.assert(
    fc.property(anyKeys, fc.constantFrom(...'+-*/.%=C'), (keys, key) => {
      const once = run(keys + key);
      fc.pre(!once.error && run(keys).calculation.sum.failure?.key !== key);
      const twice = run(keys + key + key);
      expect(twice.calculation).toEqual(once.calculation);
      expect(twice.history).toHaveLength(once.history.length);
    })
  );
});

test('backspace takes back an appended key', () => {
  const bare = (line) => line.replace(/[() ]/g, '');
  fc.assert(
    fc.property(anyKeys, fc.constantFrom(...'0123456789.+-*/%='), (keys, key) => {
      const before = run(keys);
      const after = bare(run(keys + key).expression);
      fc.pre(!before.error && after !== '' && after.slice(0, -1) === bare(before.expression));
      expect(run(`${keys}${key}<`).calculation.sum).toEqual(before.calculation.sum);
    })
  );
});

test('every sequence leaves a number, a lone sign or a known error', () => {
  const display =
    /^(−|−?\d+(\.\d*)?(e−?\d+)?|Cannot divide by zero|Number too large|Number too small)$/;
  fc.assert(
    fc.property(anyKeys, (keys) => {
      const state = run(keys);
      expect(state.display).toMatch(display);
      expect(state.expression).toMatch(/^[\d.e+−×÷%()≈= ]*$/);
      if (state.justEvaluated) expect(state.display).not.toBe('−0');
    }),
    { numRuns: 1500 }
  );
});

test('the line stays true through changes, removals, recalls and bringing back', () => {
  fc.assert(
    fc.property(anySteps, (steps) => {
      const state = run(`${steps}==`);
      fc.pre(state.justEvaluated && !/[≈e]/.test(state.expression));
      expectLineGivesResult(state);
    }),
    { numRuns: 1000 }
  );
});

test('changing a row gives what typing the corrected sum gives', () => {
  fc.assert(
    fc.property(chain, ending, fc.nat(), step, ([first, steps], end, place, replacement) => {
      const row = place % (steps.length + 1);
      const typed = row
        ? rowKeys(replacement)
        : rowKeys({ ...replacement, operator: '*' }).slice(1);
      const corrected = row ? [first, steps.with(row - 1, replacement)] : [typed, steps];
      const changed = run(`${keysOf([first, steps], end)}c(${row + 1})${typed}=`);
      const retyped = run(keysOf(corrected, end));
      expect(changed.calculation).toEqual(retyped.calculation);
      expect(changed.finished).toEqual(retyped.finished);
    })
  );
});

test('removing a later row gives what typing the sum without it gives', () => {
  fc.assert(
    fc.property(chain, ending, fc.nat(), ([first, steps], end, place) => {
      const index = place % steps.length;
      const removed = run(`${keysOf([first, steps], end)}x(${index + 2})`);
      const retyped = run(keysOf([first, steps.toSpliced(index, 1)], end));
      expect(removed.calculation.sum).toEqual(retyped.calculation.sum);
    })
  );
});

test('each total in the list is the answer of the rows up to it', () => {
  fc.assert(
    fc.property(chain, ([first, steps]) => {
      rowsOf(run(keysOf([first, steps])).calculation.sum).forEach(({ total }, index) => {
        const { result } = run(keysOf([first, steps.slice(0, index)])).calculation.sum;
        if (total) expect(total).toEqual(result);
        else expect('*/').toContain(steps[index].operator);
      });
    }),
    { numRuns: 100 }
  );
});

test('bringing back twice changes nothing', () => {
  fc.assert(
    fc.property(anySteps, (steps) => {
      const { calculation } = run(steps);
      fc.pre(!calculation.change);
      expect(run('BB', calculation).calculation).toEqual(calculation);
    })
  );
});

test('every state survives a restart', () => {
  fc.assert(
    fc.property(fc.oneof(anyKeys, anySteps), (steps) => {
      const { calculation } = run(steps);
      expect(restarted(calculation)).toEqual(calculation);
    }),
    { numRuns: 1500 }
  );
});
