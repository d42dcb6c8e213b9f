import * as fc from 'fast-check';

import { completeLines, countNumbers, listAnswer, writeExpression } from '@/services/calculator';

import { anyKeys, anySteps } from '../support/anySteps';
import { answerOf, lasting, linesIn, restarted, run, stepsIn } from '../support/engine';
import { expectLineGivesResult, pairOf } from '../support/schoolOrder';

fc.configureGlobal({ seed: 20270106, numRuns: 300 });

const number = fc.stringMatching(/^([1-9]\d{0,5}(\.\d{1,5})?|0\.\d{0,3}[1-9])$/);
const step = fc.record({
  operator: fc.constantFrom('+', '-', '*', '/'),
  number,
  negative: fc.boolean(),
  percent: fc.boolean(),
  afterEquals: fc.constantFrom('', '', '='),
});
const chain = fc.tuple(number, fc.array(step, { minLength: 1, maxLength: 9 }));
const textOf = ({ operator, number, negative }) =>
  negative && '*/'.includes(operator) ? `-${number}` : number;
const stepKeys = (s) => s.afterEquals + s.operator + textOf(s) + (s.percent ? '%' : '');
const keysOf = ([first, steps], ending = '=') => first + steps.map(stepKeys).join('') + ending;
const ending = fc.constantFrom('', '=', '+', '*', '/-');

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
      const { s, n, d } = answerOf(calculation).fraction;
      expect(rounded).toBe(shown * d !== s * n * scale);
    })
  );
});

test('a double press is harmless', () => {
  fc.assert(
    fc.property(fc.oneof(anyKeys, anySteps), fc.constantFrom(...'+-*/.%=C'), (keys, key) => {
      // Save and Cancel close the editor, so nothing is left to press twice.
      fc.pre(!run(keys).calculation.edit || !'=C'.includes(key));
      const once = run(keys + key);
      fc.pre(!once.error && run(keys).calculation.sum.failure?.key !== key);
      const twice = run(keys + key + key);
      expect(lasting(twice.calculation)).toEqual(lasting(once.calculation));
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

test('a correction touches one line, and the expression still reads true', () => {
  const editorKeys = fc.array(fc.constantFrom(...'12345.+-*/%<H'), { maxLength: 6 });
  fc.assert(
    fc.property(
      chain,
      ending,
      fc.nat(),
      fc.constantFrom(...'cax'),
      editorKeys,
      (typed, end, place, action, keys) => {
        const start = run(keysOf(typed, end)).calculation;
        const before = linesIn(start);
        const index = place % before.length;
        const opened = run(`${action}(${index + 1})`, start);
        const { calculation, refusal } = opened.calculation.edit
          ? run(`${keys.join('')}=`, opened.calculation)
          : opened;
        fc.pre(!refusal && before.length > 1);

        const above = before.slice(0, action === 'a' ? index + 1 : index);
        const below = before.slice(index + 1);
        if (action === 'x' && index === 0) below[0] = below[0].replace(/^\+ |(?<=^−) /, '');
        const after = linesIn(calculation);
        const edited = after.slice(above.length, after.length - below.length);
        expect(after).toEqual([...above, ...edited, ...below]);
        expect(edited.length > 0).toBe(action !== 'x');
        expect(calculation.sum.isFinished).toBe(end === '=');
        expectLineGivesResult(run('=', calculation));
      }
    ),
    { numRuns: 1000 }
  );
});

test('each total in the list is the answer of the lines down to it', () => {
  fc.assert(
    fc.property(chain, (typed) => {
      run(keysOf(typed)).calculation.sum.lines.forEach((_, index, all) => {
        const lines = all.slice(0, index + 1);
        expectLineGivesResult({
          expression: writeExpression(lines),
          calculation: { sum: { lines } },
        });
      });
    }),
    { numRuns: 100 }
  );
});

test('no step rounds: dividing and multiplying back, across = and a restart, is exact', () => {
  fc.assert(
    fc.property(chain, number, (typed, divisor) => {
      const { calculation } = run(keysOf(typed));
      const divided = restarted(run(`/${divisor}=`, calculation).calculation);
      expect(answerOf(run(`*${divisor}=`, divided).calculation)).toEqual(answerOf(calculation));
    })
  );
});

test('a sum of three or more numbers that leaves the calculator is in History, and comes back', () => {
  const leaving = fc.constantFrom('C', 'B', '=7', '=r(7)', '=%');
  fc.assert(
    fc.property(anySteps, leaving, (steps, keys) => {
      const [last, ...first] = stepsIn(keys).reverse();
      const { calculation, history } = run(steps + first.join(''));
      const lines = completeLines(calculation.sum.lines);
      fc.pre(!run(steps).calculation.edit && countNumbers(lines) >= 3);
      // An = that only takes back an error leaves the sum open.
      fc.pre(first.length === 0 || calculation.sum.isFinished || calculation.sum.failure !== null);

      const after = run(last, calculation, history);
      const expression = writeExpression(lines);
      const saved = after.history.map((entry) => entry.expression);
      const bare = (text) => text.replace(/[()]/g, '');
      if (listAnswer(calculation.sum).title !== 'No answer') expect(saved).toContain(expression);
      else expect(saved.some((text) => bare(expression).startsWith(bare(text)))).toBe(true);
      expect(linesIn(run('B', after.calculation).calculation)).toEqual(linesIn(calculation));
    }),
    { numRuns: 500 }
  );
});

test('bringing back twice changes nothing', () => {
  fc.assert(
    fc.property(anySteps, (steps) => {
      const { calculation } = run(steps);
      fc.pre(!calculation.edit);
      expect(lasting(run('BB', calculation).calculation)).toEqual(lasting(calculation));
    })
  );
});

test('every state survives a restart', () => {
  fc.assert(
    fc.property(fc.oneof(anyKeys, anySteps), (steps) => {
      const { calculation } = run(steps);
      expect(restarted(calculation)).toEqual(lasting(calculation));
    }),
    { numRuns: 1500 }
  );
});
