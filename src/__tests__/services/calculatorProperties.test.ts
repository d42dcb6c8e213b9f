import * as fc from 'fast-check';

import { run } from '../support/engine';

fc.configureGlobal({ seed: 20270106, numRuns: 300 });

// Unreduced BigInt pairs, sharing nothing with the engine's arithmetic.
const OPERATIONS = {
  '+': ([a, b], [c, d]) => [a * d + c * b, b * d],
  '-': ([a, b], [c, d]) => [a * d - c * b, b * d],
  '*': ([a, b], [c, d]) => [a * c, b * d],
  '/': ([a, b], [c, d]) => [a * d, b * c],
};
const hundredth = ([a, b]) => [a, b * 100n];

function pairOf(text) {
  const [whole, decimals = ''] = text.replace('−', '-').split('.');
  return [BigInt(whole + decimals), BigInt(`1${'0'.repeat(decimals.length)}`)];
}

function expectResult(state, [numerator, denominator]) {
  const { s, n, d } = state.calculation.sum.result.fraction;
  expect(String(s * n * denominator)).toBe(String(numerator * d));
}

function evaluateBySchoolOrder(line) {
  const tokens = line.match(/−?[\d.]+|[+−×÷%()]/g);
  const take = (...wanted) => (wanted.includes(tokens[0]) ? tokens.shift() : null);

  function factor() {
    if (take('(')) {
      const value = sum();
      take(')');
      return { value };
    }
    const value = pairOf(tokens.shift());
    return take('%') ? { value: hundredth(value), isPercentage: true } : { value };
  }
  function product() {
    let left = factor();
    for (let symbol; (symbol = take('×', '÷'));) {
      left = { value: OPERATIONS[symbol === '×' ? '*' : '/'](left.value, factor().value) };
    }
    return left;
  }
  function sum() {
    let total = product().value;
    for (let symbol; (symbol = take('+', '−'));) {
      const { value, isPercentage } = product();
      const amount = isPercentage ? OPERATIONS['*'](total, value) : value;
      total = OPERATIONS[symbol === '+' ? '+' : '-'](total, amount);
    }
    return total;
  }
  return sum();
}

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
const keysOf = ([first, steps]) =>
  `${first}${steps.map((s) => s.operator + textOf(s) + (s.percent ? '%' : '')).join('')}=`;

const anyKeys = fc
  .array(fc.constantFrom(...'00123456789.+-*/%=<HC', '999999999999999*', '.00000000000001*'), {
    maxLength: 40,
    size: 'max',
  })
  .map((keys) => keys.join(''));

test('the expression line, read by the school order, gives the result', () => {
  fc.assert(
    fc.property(chain, (typed) => {
      const state = run(keysOf(typed));
      expectResult(state, evaluateBySchoolOrder(state.expression));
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
      expect(run(`${keys}${key}<`).calculation).toEqual(before.calculation);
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
