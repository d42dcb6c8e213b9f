import { fireEvent, screen } from '@testing-library/react-native';

import { control, launch, press, textOf, textsOf, typeAmount } from '../support/app';

const search = (query) => fireEvent.changeText(control('currency-search'), query);
const listedCodes = () => textsOf(/^currency-[A-Z]{3}$/).map((text) => text.slice(0, 3));

test('rows stay put when starred or unstarred, until the picker is next opened', async () => {
  await launch();
  await press('tab-converter', 'to-currency');
  const atFirst = listedCodes();
  await press('favourite-AMD');
  expect(control('favourite-AMD')).toBeChecked();
  expect(listedCodes()).toEqual(atFirst);
  await press('nav-back', 'to-currency', 'favourite-AMD');
  expect(listedCodes().slice(0, 2)).toEqual(['AMD', 'AED']);
  await press('nav-back', 'to-currency');
  expect(listedCodes()).toEqual(atFirst);
});

test.each([
  ['from', 'USD', 'EUR'],
  ['to', 'EUR', 'USD'],
])("%s: %s is marked, and the other side's %s swaps the pair", async (side, own, other) => {
  const marks = () => screen.queryAllByText('Current', { includeHiddenElements: true });
  await launch();
  await press('tab-converter');
  await typeAmount('92');
  await press(`${side}-currency`);
  search(own);
  expect(control(`currency-${own}`)).toBeChecked();
  expect(marks()).toHaveLength(1);
  search(other);
  expect(control(`currency-${other}`)).not.toBeChecked();
  expect(marks()).toHaveLength(0);
  await press(`currency-${other}`);
  expect(['rate-line', 'converter-amount'].map(textOf)).toEqual(['1 EUR = 1.0870 USD', '92']);
});

test.each([
  ['from', 'EUR'],
  ['to', 'USD'],
])("%s: with Confirm before swap, only the other side's %s asks", async (side, other) => {
  await launch({ confirmSwap: true });
  await press('tab-converter', `${side}-currency`);
  search(other);
  await press(`currency-${other}`);
  expect(textOf('dialog')).toContain('Swap USD and EUR?');
  await press('dialog-cancel', 'nav-back');
  expect(textOf('rate-line')).toBe('1 USD = 0.9200 EUR');

  await press(`${side}-currency`);
  search(other);
  await press(`currency-${other}`, 'dialog-confirm');
  expect(textOf('rate-line')).toBe('1 EUR = 1.0870 USD');

  await press(`${side}-currency`);
  search('JPY');
  await press('currency-JPY');
  expect(textOf(`${side}-currency`)).toContain('JPY');
});

test('more rows are drawn as the list is scrolled, and a search starts again with a screenful', async () => {
  await launch();
  await press('tab-converter', 'to-currency');
  const screenful = listedCodes().length;
  expect(screenful).toBeLessThan(15);
  fireEvent.scroll(control('picker-list'), {
    nativeEvent: {
      contentOffset: { y: 20 },
      contentSize: { height: 800 },
      layoutMeasurement: { height: 700 },
    },
  });
  expect(listedCodes()).toHaveLength(2 * screenful);
  search('a');
  expect(listedCodes()).toHaveLength(screenful);
});

test.each([
  [1, 'Code, name or country'],
  [1.5, 'Search'],
])('at text size %s the empty field shows "%s", which it has room for', async (fontScale, hint) => {
  await launch({ fontScale });
  await press('tab-converter', 'to-currency');
  expect(control('currency-search').props.placeholder).toBe(hint);
});
