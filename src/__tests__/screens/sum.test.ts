import { fireEvent, screen } from '@testing-library/react-native';

import { launch, press, restart, spoken, store, textOf, textsOf, type, wait } from '../support/app';

const labelsOf = (testID) =>
  screen.queryAllByTestId(testID).map(({ props }) => props.accessibilityLabel);

async function pressInRow(testID, row) {
  fireEvent.press(screen.getAllByTestId(testID)[row - 1]);
  await wait(1000); // For what is said once the screen has changed.
}

test('each row is labelled in words, with the total where it ends a product', async () => {
  await launch();
  await type('3.49+2*1.99-10%=');
  await press('open-sum');
  expect(labelsOf('sum-row')).toEqual([
    'Change row 1, 3.49. Total 3.49',
    'Change row 2, plus 2',
    'Change row 3, times 1.99. Total 7.47',
    'Change row 4, minus 10 percent. Total 6.723',
  ]);
  expect(labelsOf('sum-remove')[2]).toBe('Remove row 3, times 1.99');
  expect(screen.getByLabelText('Answer, 6.723')).toBeVisible();
});

test.each([
  ['500000000001+500000000001=', '1,000,000,000,002'],
  ['2/3=', '≈0.66666666666666666667'],
  ['1/0=', 'Cannot divide by zero'],
])('the list of %s ends with %s', async (keys, answer) => {
  await launch({ twoDecimals: true });
  await type(keys);
  await press('open-sum');
  expect(textOf('sum-answer')).toBe(answer);
});

test('a change is spoken, survives a restart and reaches the history', async () => {
  await launch();
  await type('1+2+3=');
  await press('open-sum');
  await pressInRow('sum-row', 2);
  expect(spoken().at(-1)).toBe('Changing 2 of 3, plus 2');
  await type('7');
  await restart();
  expect(textOf('calc-note')).toBe('Changing 2 of 3');
  await type('0=');
  expect(textOf('calc-display')).toBe('74');
  await press('open-history');
  expect(textsOf('history-entry')).toHaveLength(2);
});

test('C cancels a change without asking', async () => {
  await launch({ confirmClear: true });
  await type('1+2');
  await press('open-sum', 'sum-row');
  await type('9C');
  expect(screen.queryByTestId('dialog')).toBeNull();
  expect(textOf('calc-expression')).toBe('1 + 2');
});

test('a removal is spoken and can be brought back, also after a restart', async () => {
  await launch();
  await type('1+2+3=');
  await press('open-sum');
  expect(screen.queryByTestId('sum-restore')).toBeNull();
  await pressInRow('sum-remove', 2);
  expect(spoken().at(-1)).toBe('deleted plus 2, equals 4');
  await restart();
  await press('open-sum', 'sum-restore');
  expect(textOf('sum-answer')).toBe('6');
  await press('sum-restore');
  expect(textOf('sum-answer')).toBe('4');
});

test('a removal that would leave no answer says why', async () => {
  const term = (entry) => ({ entry, percent: false, operator: '*' });
  store('calculation', {
    terms: ['0', ...Array(8).fill('100000000000000')].map(term),
    current: { entry: '1', percent: false },
  });
  await launch();
  await press('open-sum', 'sum-remove');
  expect(textOf('toast')).toBe('Not removed. Number too large');
  expect(textsOf('sum-row')).toHaveLength(10);
});

test('every row stands above the answer, without a scroll or an idle moment', async () => {
  await launch();
  await type(`${'1+'.repeat(24)}1=`);
  await press('open-sum');
  const texts = textsOf(/^sum-(row|answer)$/);
  expect(texts).toHaveLength(26);
  expect(texts.slice(-2)).toEqual(['25+ 1Total 25', '25']);
});
