import { copyTextOf, rowsOf } from '@/services/calculator';
import { writeValue } from '@/services/numbers';

import { run } from '../support/engine';

const E98 = '100000000000000*'.repeat(7);
const linesIn = ({ history }) => history.map(({ expression }) => expression).reverse();

describe('the list', () => {
  test.each([
    ['3.49+2*1.99-1=', ['3.49', null, '7.47', '6.47']],
    ['48.50+15%/3', ['48.5', '55.775', '18.5916666667']],
    ['2+3*-', ['2', null]],
    ['2+3/0=', ['2', null, null]],
    ['-', []],
  ])('of %s has the totals %j', (keys, totals) => {
    const rows = rowsOf(run(keys).calculation.sum);
    expect(rows.map(({ total }) => total && writeValue(total).text)).toEqual(totals);
  });
});

describe('changing a row', () => {
  test.each([
    ['the number', '1+2+3=c(2)7.25=', '1 + 7.25 + 3 =', '11.25'],
    ['the operator alone', '1+2+3=c(2)*=', '1 × 2 + 3 =', '5'],
    ['a first − is the operator', '6*2=c(2)-4=', '6 − 4 =', '2'],
    ['− after × is a sign', '6+2=c(2)*-4=', '6 × −4 =', '−24'],
    ['a sign alone keeps the number', '6*2=c(2)*-=', '6 × −2 =', '−12'],
    ['a sign on a negative number', '-6*2=c(1)-=', '−6 × 2 =', '−12'],
    ['an operator drops a lone sign', '6*2=c(2)*-+=', '6 + 2 =', '8'],
    ['− on the first row is a sign', '6+2=c(1)-5=', '−5 + 2 =', '−3'],
    ['an operator after a digit accepts', '1+2+3c(1)5*', '5 + 2 + 3', '3'],
    ['a digit replaces sign and % too', '6*-2%=c(2)4=', '6 × 4 =', '24'],
    ['a percentage typed again', '200+10%/2=c(2)20%=', '(200 + 20%) ÷ 2 =', '120'],
    ['% alone', '200+10/2=c(2)%=', '(200 + 10%) ÷ 2 =', '110'],
    ['⌫ takes the % first', '200+10%/2=c(2)<=', '200 + 10 ÷ 2 =', '205'],
    ['⌫ edits', '12.99+1=c(1)<5=', '12.95 + 1 =', '13.95'],
    ['a number rubbed out stays', '12+1=c(1)H<=', '12 + 1 =', '13'],
    ['a trailing point goes', '1+2=c(1)5.=', '5 + 2 =', '7'],
    ['a pending operator and sign stay', '2+3*-c(1)4=', '4 + 3 × −', '−'],
    ['a carried value stays exact', '1/3=+3=c(2)*=', '≈0.333333333333 × 3 =', '1'],
    ['a recall', '5*2=c(2)*-r(1/5)=', '5 × −0.2 =', '−1'],
    ['the cause of an error', '120+30/0=c(3)5=', '120 + 30 ÷ 5', '5'],
    ['another row of a sum that cannot finish', '120+30/0=c(1)5=', '5 + 30 ÷ 0', '0'],
  ])('%s: %s', (_, keys, expression, display) => {
    expect(run(keys)).toMatchObject({ expression, display, calculation: { change: null } });
  });

  test('shows the row, and the line as = would leave it', () => {
    expect(run('200+10%*2=c(2)')).toMatchObject({
      display: '10%',
      pendingOp: '+',
      justEvaluated: false,
    });
    const typing = run('200+10%*2=c(2)-7.');
    expect(typing).toMatchObject({ expression: '200 − 7. × 2', display: '7.', pendingOp: '-' });
    expect(copyTextOf(typing.calculation, false)).toBe('7');
    expect(run('5/0=c(2)')).toMatchObject({ display: '0', error: null });
  });

  test.each(['1+1=2+3=', '2+3*', '5/0='])('C cancels it and nothing else after %s', (keys) => {
    expect(run(`${keys}c(2)*9C`).calculation).toEqual(run(keys).calculation);
  });

  test.each([
    ['6/2+1=c(2)0', '=', 'Cannot divide by zero'],
    ['6/2c(2)0', '+', 'Cannot divide by zero'],
    ['6*0+1c(2)/', '=', 'Cannot divide by zero'],
    [`${E98}1=c(8)100`, '=', 'Number too large'],
    ['6+2c(1)', '*', 'The first number has no operator'],
    ['6+2%c(2)', '%', 'Already a percentage'],
    ['6+2c(2)1.', '.', 'Already has a decimal mark'],
  ])('after %s, %s is refused', (keys, key, refusal) => {
    expect(run(keys + key)).toMatchObject({ refusal, calculation: run(keys).calculation });
  });

  test('only a finished sum that was changed gets a new history entry', () => {
    expect(linesIn(run('1+2=c(1)5='))).toEqual(['1 + 2', '5 + 2']);
    expect(linesIn(run('1+2=c(1)='))).toEqual(['1 + 2']);
    expect(linesIn(run('1+2c(1)5='))).toEqual([]);
  });

  test('a row that is not there is neither changed nor removed', () => {
    expect(run('1+c(2)x(2)x(0)').calculation).toEqual(run('1+').calculation);
  });
});

describe('removing a row', () => {
  test.each([
    ['1+2*3=x(2)', '1 × 3 =', '3'],
    ['1+2+3x(3)', '1 + 2', '2'],
    ['1+2*x(2)', '1 ×', '1'],
    ['1*2+3=x(1)', '2 + 3 =', '5'],
    ['10-4+1=x(1)', '−4 + 1 =', '−3'],
    ['10-r(-4)=x(1)', '4 =', '4'],
    ['10-50%=x(1)', '−50% =', '−0.5'],
    ['5*-x(1)', '', '0'],
    ['5=x(1)', '', '0'],
    ['120+30/0=x(3)', '120 + 30', '30'],
    ['1+2+3c(3)9x(1)', '2 + 3', '3'],
  ])('%s leaves "%s"', (keys, expression, display) => {
    expect(run(keys)).toMatchObject({ expression, display, note: null });
  });

  test('is refused where the rest has no answer', () => {
    const keys = `0*${E98}100=`;
    expect(run(`${keys}x(1)`)).toMatchObject({
      refusal: 'Number too large',
      calculation: run(keys).calculation,
    });
  });

  test('gives a finished sum a new history entry', () => {
    expect(linesIn(run('1+2+3=x(2)x(2)'))).toEqual(['1 + 2 + 3', '1 + 3']);
  });
});

describe('bringing back', () => {
  test.each([
    ['C', '1+2C', '1 + 2'],
    ['C twice', '1+2CC', '1 + 2'],
    ['a new number', '1+2=7', '1 + 2 ='],
    ['a point', '1+2=.', '1 + 2 ='],
    ['a recall', '1+2=r(7)', '1 + 2 ='],
    ['a removal', '1+2+3x(1)', '1 + 2 + 3'],
    ['a digit after an error', '1+2/0=7', '1 + 2 ÷ 0'],
    ['an operator after an error', '1+2/0=+', '1 + 2 ÷ 0'],
    ['a recall after an error', '1+2/0=r(7)', '1 + 2 ÷ 0'],
    ['C, and then C on a lone number', '1+2C7C', '1 + 2'],
    ['C, whatever is typed, changed or carried on since', '1+2C3+4r(5)c(1)6==*2<<<', '1 + 2'],
  ])('after %s', (_, keys, expression) => {
    expect(run(`${keys}B`)).toMatchObject({ expression, error: null });
  });

  test('exchanges, even with a lone number, and saves nothing', () => {
    const state = run('1+2=7BB');
    expect(state.expression).toBe('7');
    expect(state.history).toHaveLength(1);
  });

  test('is never ⌫', () => {
    expect(run('1+2C<H').expression).toBe('');
  });
});
