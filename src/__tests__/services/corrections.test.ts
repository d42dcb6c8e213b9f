import { listAnswer, listLines, losesPart, summarise, writeEdit } from '@/services/calculator';

import { lasting, readTable, run } from '../support/engine';

const E98 = '100000000000000*'.repeat(7);
const savedIn = ({ history }) => history.map(({ expression }) => expression).reverse();

function asksBeforeSaving(keys) {
  const { sum, edit } = run(keys).calculation;
  return losesPart(sum, edit);
}

test.each(readTable('corrections.tsv'))('$sum, $action $line: $editor', (row) => {
  const start = `${row.sum}${{ change: 'c', add: 'a', remove: 'x' }[row.action]}(${row.line})`;
  const { expression, display } = row;
  expect(run(start + row.editor.replace('Y', '') + row.then)).toMatchObject({
    expression,
    display,
  });
  if (row.editor.includes('=')) {
    expect(asksBeforeSaving(start + row.editor.split('=')[0])).toBe(row.editor.endsWith('Y'));
  }
});

describe('the list', () => {
  test.each([
    [
      '3.49+2*1.99-10%/3=',
      false,
      '3.49||3.49',
      '+ 2 × 1.99|3.98|7.47',
      '− 10%|0.747|6.723',
      '÷ 3||2.241',
    ],
    [
      '3.5+2*1.99-10%/3=',
      true,
      '3.5||3.50',
      '+ 2 × 1.99|3.98|7.48',
      '− 10%|≈0.75|≈6.73',
      '÷ 3||≈2.24',
    ],
    ['r(100/3)*3', true, '≈33.33 × 3|100.00|100.00'],
    ['2+3*-', false, '2||2', '+ 3 × −||5'],
    ['2+3=*', false, '2||2', '+ 3||5'],
    ['2+3/0=', false, '2||2', '+ 3 ÷ 0||'],
    ['-', false],
  ])('of %s, with Two decimals %s', (keys, twoDecimals, ...rows) => {
    const lines = listLines(run(keys).calculation.sum.lines, twoDecimals);
    expect(lines.map(({ text, amount, total }) => [text, amount, total].join('|'))).toEqual(rows);
  });

  test.each([
    ['999999999999999*99999=', 'Answer', '99998999999999900001'],
    ['100000000000000*1000000=', 'Answer', '1e20'],
    ['2/3+', 'Total so far', '≈0.66666666666666666667'],
    ['2/0', 'No answer', 'Cannot divide by zero'],
  ])('of %s ends with its %s', (keys, title, text) => {
    expect(listAnswer(run(keys).calculation.sum)).toEqual({ title, text });
  });
});

describe('the line editor', () => {
  test.each([
    ['a digit keeps the first line’s sign', '-6+2=c(1)5=', '−5 + 2 =', '−3'],
    ['+ takes that sign away', '-6+2=c(1)+=', '6 + 2 =', '8'],
    ['− twice is − once', '6+2=c(1)--5=', '−5 + 2 =', '−3'],
    ['a later line’s sign goes', '6=*-2=c(2)4=', '6 × 4 =', '24'],
    ['a first − on a ÷ line is its operator', '6=/2=c(2)-=', '6 − 2 =', '4'],
    ['an operator drops a lone sign', '6=/2=c(2)*-+3=', '6 + 3 =', '9'],
    ['% works on the end', '200+10+5=c(2)%=', '200 + 10% + 5 =', '225'],
    ['× after a share takes the total', '200+10%=c(2)*2=', '(200 + 10%) × 2 =', '440'],
    ['a digit after % is "of"', '5+1=c(1)20%150=', '20% × 150 + 1 =', '31'],
    ['an emptied line takes an operator', '5+12=c(2)H-3=', '5 − 3 =', '2'],
    ['÷ there takes the total', '5+1+2=c(3)</3=', '(5 + 1) ÷ 3 =', '2'],
    ['× can follow a new line’s ÷', '5+1=a(2)/*3=', '(5 + 1) × 3 =', '18'],
    ['a trailing point goes', '1+2=c(1)5.=', '5 + 2 =', '7'],
    ['a trailing operator goes', '1+2=c(1)5+=', '5 + 2 =', '7'],
    ['a recalled value stays exact', 'r(1/3)+3=c(1)*3=', '≈0.333333333333 × 3 + 3 =', '4'],
    ['a paste starts the line again', '5+2*3=c(2)r(7)=', '5 + 7 =', '12'],
    ['a waiting × and sign stay', '2+3*-c(2)4=', '2 + 4 × −', '−'],
    ['a waiting ÷ still takes the total', '100+10%/c(2)<=4=', '(100 + 10) ÷ 4 =', '27.5'],
    ['an unchanged line still waits on +', '10+5c(2)=7=', '10 + 5 + 7 =', '22'],
    ['the cause of an error', '120+30/0=c(2)<5=', '120 + 30 ÷ 5 +', '126'],
  ])('%s: %s', (_, keys, expression, display) => {
    expect(run(keys)).toMatchObject({ expression, display, calculation: { edit: null } });
  });

  test.each([
    ['3+2*1.99+4=c(2)7.', { title: 'Line 2 of 3', was: '+ 2 × 1.99', now: '+ 7.', note: null }],
    ['3+4=a(1)', { title: 'Line 2 of 3', was: '', now: '+', note: null }],
    ['3+4=c(2)/', { title: 'Line 2 of 2', was: '+ 4', now: '+ 4 ÷', note: 'Only 4 is divided' }],
  ])('after %s shows %j', (keys, written) => {
    const { sum, edit } = run(keys).calculation;
    expect(writeEdit(sum, edit, false)).toEqual(written);
  });

  test.each(['1+1=2+3=', '2+3*', '1+5/0='])('Cancel changes nothing after %s', (keys) => {
    expect(lasting(run(`${keys}c(2)9*9C`).calculation)).toEqual(run(keys).calculation);
  });

  test.each([
    ['6+1=c(2)/0', '=', 'Cannot divide by zero'],
    ['6+1=c(2)/0', '+', 'Cannot divide by zero'],
    ['120+30/0=c(1)5', '=', 'Cannot divide by zero'],
    [`1=*${E98}1=c(1)100`, '=', 'Number too large'],
    ['6+2c(1)<', '*', 'Type a number first'],
    ['6+2c(2)<', '=', 'Type a number first'],
    ['6+2c(2)<', '<', 'Nothing to delete'],
    ['6+2a(1)', '*', 'Type the quantity first'],
    ['6+2%c(2)', '%', 'Already a percentage'],
    ['6+2c(2)1.', '.', 'Already has a decimal mark'],
    ['6+2*', 'a(2)', 'Finish this line first'],
    [`${'1+'.repeat(99)}1=c(1)*2`, '=', '100 numbers is the limit'],
    [`${'1+'.repeat(99)}1=c(100)2`, '+', '100 numbers is the limit'],
    ['48+15%=', 'x(1)', 'Line 2 needs a total before it'],
    ['48=/2=', 'x(1)', 'Line 2 needs a total before it'],
    [`500-500=*${E98}1=`, 'x(2)', 'Number too large'],
  ])('after %s, %s is refused', (keys, key, refusal) => {
    expect(run(keys + key)).toMatchObject({ refusal, calculation: run(keys).calculation });
  });

  test('only a finished sum that was changed gets a new history entry', () => {
    expect(savedIn(run('1+2=c(1)5='))).toEqual(['1 + 2', '5 + 2']);
    expect(savedIn(run('1+2=+c(1)5=<'))).toEqual(['1 + 2', '5 + 2']);
    expect(savedIn(run('1+2=c(1)='))).toEqual(['1 + 2']);
    expect(savedIn(run('1+2+3c(1)5='))).toEqual([]);
  });
});

describe('removing a line', () => {
  test.each([
    ['1+2+3x(3)', '1 + 2 +', '3'],
    ['1+2+3*x(2)', '1 + 3 ×', '3'],
    ['10-r(-4)=x(1)', '4 =', '4'],
    ['10-2*3=x(1)', '−2 × 3 =', '−6'],
    ['5*-x(1)', '', '0'],
    ['5=/x(1)', '', '0'],
    ['120+30/0=x(2)', '120 +', '120'],
  ])('%s leaves "%s"', (keys, expression, display) => {
    expect(run(keys)).toMatchObject({ expression, display, note: null });
  });

  test('saves an unfinished sum that was all one line', () => {
    expect(run('2*3*4x(1)').history).toMatchObject([
      { expression: '2 × 3 × 4', notFinished: true },
    ]);
  });

  test('gives a finished sum a new history entry', () => {
    expect(savedIn(run('1+2+3=x(2)x(2)'))).toEqual(['1 + 2 + 3', '1 + 3']);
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
    ['C, and then C on a number and an operator', '1+2+3C9.99+C', '1 + 2 + 3'],
    ['C, whatever is typed or carried on since', '1+2C3+r(5)==*2<<<', '1 + 2'],
    ['C on a lone number, with nothing longer kept', '7C8C', '8'],
    ['a recall over a typed number', '10+7r(5)', '10 + 7'],
    ['a change', '1+2=c(1)5=', '1 + 2 ='],
    ['% on an answer', '40+10=%', '40 + 10 ='],
  ])('after %s', (_, keys, expression) => {
    expect(run(`${keys}B`)).toMatchObject({ expression, error: null });
  });

  test('exchanges, even with a lone number, and saves nothing', () => {
    const state = run('1+2=7BB');
    expect(state.expression).toBe('7');
    expect(state.history).toHaveLength(1);
  });

  test.each([
    ['3.49+2*1.99+5C', '3 lines, total 12.47'],
    ['12*3=C', '1 line, total 36'],
    ['1+2/0=C', '2 lines, no answer'],
    ['9.99+C', '9.99'],
    ['-C', null],
  ])('after %s offers %s', (keys, offer) => {
    expect(summarise(run(keys).calculation.kept.lines, false)).toBe(offer);
  });

  test('is never ⌫', () => {
    expect(run('1+2C<H').expression).toBe('');
  });
});
