// A reader of expression lines on unreduced BigInt pairs, sharing nothing with the engine.
import { answerOf } from './engine';

const FRACTION_METHODS = {
  '+': ([a, b], [c, d]) => [a * d + c * b, b * d],
  '−': ([a, b], [c, d]) => [a * d - c * b, b * d],
  '×': ([a, b], [c, d]) => [a * c, b * d],
  '÷': ([a, b], [c, d]) => [a * d, b * c],
};

export function pairOf(text) {
  const [whole, decimals = ''] = text.replace('−', '-').split('.');
  return [BigInt(whole + decimals), BigInt(`1${'0'.repeat(decimals.length)}`)];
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
    const [a, b] = pairOf(tokens.shift());
    return take('%') ? { value: [a, b * 100n], isPercentage: true } : { value: [a, b] };
  }
  function product() {
    let left = factor();
    for (let symbol; (symbol = take('×', '÷'));) {
      left = { value: FRACTION_METHODS[symbol](left.value, factor().value) };
    }
    return left;
  }
  function sum() {
    let total = product().value;
    for (let symbol; (symbol = take('+', '−'));) {
      const { value, isPercentage } = product();
      total = FRACTION_METHODS[symbol](
        total,
        isPercentage ? FRACTION_METHODS['×'](total, value) : value
      );
    }
    return total;
  }
  return sum();
}

export function expectLineGivesResult({ expression, calculation }) {
  const [numerator, denominator] = evaluateBySchoolOrder(expression);
  const { s, n, d } = answerOf(calculation).fraction;
  expect(String(s * n * denominator)).toBe(String(numerator * d));
}
