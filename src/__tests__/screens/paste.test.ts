import { getStringAsync } from 'expo-clipboard';

import { launch, press, spoken, textOf, textsOf, type } from '../support/app';

async function paste(text) {
  getStringAsync.mockResolvedValueOnce(text);
  await press('sum-paste');
}

test('an amount takes the place of the number being typed, and is shown and spoken', async () => {
  await launch();
  await type('10+7');
  await press('open-sum');
  expect(getStringAsync).not.toHaveBeenCalled();
  await paste('$1,234.56');
  expect([textOf('sum-note'), spoken().at(-1)]).toEqual(
    Array(2).fill('Pasted 1,234.56, total 1,244.56')
  );
  await press('sum-restore', 'nav-back');
  expect(textOf('calc-expression')).toBe('10 + 7');
});

test('a column becomes the sum, finished, and the sum that gave way is in History', async () => {
  await launch();
  await type('1+2+3');
  await press('open-sum');
  await paste('Price\n4.20\n1.05\n');
  expect(textOf('sum-note')).toBe('Pasted 2 lines, total 5.25');
  await press('nav-back', 'open-history');
  expect(textsOf('history-entry')).toEqual([
    expect.stringContaining('4.20 + 1.05 = 5.25'),
    expect.stringMatching(/1 \+ 2 \+ 3 = 6.*Not finished/s),
  ]);
});

test.each([
  ['is empty', async () => '', 'Clipboard empty or denied'],
  ['may not be read', () => Promise.reject(new Error('Denied')), 'Clipboard access denied'],
  ['holds a date', async () => '2026-03-12', 'That looks like a date'],
])('a clipboard that %s changes nothing, and the note says so', async (_, read, note) => {
  await launch();
  await type('10+7');
  getStringAsync.mockImplementationOnce(read);
  await press('open-sum', 'sum-paste');
  expect([textOf('sum-note'), spoken().at(-1), textOf('sum-answer')]).toEqual([note, note, '17']);
});
