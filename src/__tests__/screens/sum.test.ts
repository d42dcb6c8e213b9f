import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { launch, press, restart, spoken, textOf, textsOf, type, wait } from '../support/app';
import { correctLine, labelsOf, typeInEditor } from '../support/lines';

const markedRows = () =>
  screen
    .getAllByTestId('sum-row')
    .flatMap(({ props }, index) => (props['aria-current'] ? index + 1 : []));

async function openList(keys, settings) {
  await launch(settings);
  await type(keys);
  await press('open-sum');
}

test('each line is labelled in words, with its amount and the total so far', async () => {
  await openList('3.49+2*1.99-10%=');
  expect(labelsOf('sum-row')).toEqual([
    '1, 3.49. Total 3.49',
    '2, plus 2 times 1.99, is 3.98. Total 7.47',
    '3, minus 10 percent, is 0.747. Total 6.723',
  ]);
  expect(screen.getByLabelText('Answer, 6.723')).toBeVisible();
});

test.each([
  ['500000000001+500000000001=', '1,000,000,000,002'],
  ['2/3=', '≈0.66666666666666666667'],
  ['1/0=', 'Cannot divide by zero'],
])('the list of %s ends with %s', async (keys, answer) => {
  await openList(keys, { twoDecimals: true });
  expect(textOf('sum-answer')).toBe(answer);
});

test('a change survives a restart, and is then marked, focused, spoken and saved', async () => {
  await openList('1+2+3=');
  await correctLine(2, 'change');
  expect(spoken().at(-1)).toBe('Line 2 of 3, plus 2');
  await typeInEditor('7');
  await restart();
  expect(textsOf(/^line-(title|was|now)$/)).toEqual(['Line 2 of 3', '+ 2', '+ 7']);
  await typeInEditor('0=');
  expect([textOf('sum-note'), spoken().at(-1)]).toEqual(Array(2).fill('Line 2 changed, total 74'));
  expect(markedRows()).toEqual([2]);
  const [focused] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect(focused.props).toMatchObject({ testID: 'sum-row', 'aria-current': true });

  await press('nav-back');
  expect(textOf('calc-display')).toBe('74');
  await press('open-history');
  expect(textsOf('history-entry')).toHaveLength(2);
});

test('Cancel leaves the sum alone, without asking', async () => {
  await openList('1+2', { confirmClear: true });
  await correctLine(1, 'change');
  await typeInEditor('9C');
  expect(screen.queryByTestId('dialog')).toBeNull();
  await press('nav-back');
  expect(textOf('calc-expression')).toBe('1 + 2');
});

test('Save asks before a line loses a number, and Cancel there returns to the editor', async () => {
  await openList('5+2*1.99=');
  await correctLine(2, 'change');
  await typeInEditor('3=');
  expect(textOf('dialog')).toContain('Replace 2 × 1.99 with 3?');
  await press('dialog-cancel');
  await typeInEditor('.5=');
  await press('dialog-confirm');
  expect(textOf('sum-answer')).toBe('8.5');
});

test('a refused Save says why, and leaves the editor open', async () => {
  await openList('5+2=');
  await correctLine(1, 'add');
  await typeInEditor('=');
  expect(textOf('line-note')).toBe('Type a number first');
  await typeInEditor('4=');
  expect(textOf('sum-note')).toBe('Line 2 added, total 11');
});

test('a removal is spoken and can be brought back, also after a restart', async () => {
  await openList('1+2+3=');
  expect(screen.queryByTestId('sum-restore')).toBeNull();
  await correctLine(2, 'remove');
  expect(spoken().at(-1)).toBe('Removed plus 2, total 4');
  await restart();
  await press('open-sum');
  expect(textOf('sum-restore')).toContain('3 lines, total 6');
  await press('sum-restore');
  expect(textOf('sum-answer')).toBe('6');
  await press('sum-restore');
  expect(textOf('sum-answer')).toBe('4');
});

test('a refused removal says why, until Bring back or leaving the list', async () => {
  await openList('1+1C48+15%=');
  await correctLine(1, 'remove');
  expect(textOf('sum-note')).toBe('Line 2 needs a total before it');
  expect(textsOf('sum-row')).toHaveLength(2);
  await press('nav-back');
  await wait(1000);
  expect(screen.queryByTestId('calc-note')).toBeNull();

  await press('open-sum');
  await correctLine(1, 'remove');
  await press('sum-restore');
  expect(textOf('sum-note')).toBe('Brought back, total 2');
});

test('Bring back on the display clears an old refusal', async () => {
  await launch();
  await type('1+2C%');
  await press('sum-restore');
  expect(screen.queryByTestId('calc-note')).toBeNull();
});

test('every row stands above the answer, without a scroll or an idle moment', async () => {
  await openList(`${'2*1+'.repeat(24)}1=`);
  const ids = screen.getAllByTestId(/^sum-(row|answer)$/).map(({ props }) => props.testID);
  expect(ids).toEqual([...Array(25).fill('sum-row'), 'sum-answer']);
});
