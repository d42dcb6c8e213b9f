import { forClipboard, localise, numberFormatOf } from '@/services/numbers';

import { DE_DE } from '../support/engine';

const FullNumberFormat = Intl.NumberFormat;

// As in Hermes: doubles only, and no formatToParts.
beforeAll(() => {
  jest.spyOn(Intl, 'NumberFormat').mockImplementation((tag) => {
    const formatter = new FullNumberFormat(tag);
    return { format: (value) => formatter.format(+value) };
  });
});
afterAll(() => jest.restoreAllMocks());

test.each([
  ['en-US', '.', ',', '−123,456,789,012,345.50'],
  ['de-DE', ',', '.', '−123.456.789.012.345,50'],
  ['fr-FR', ',', '\u202f', '−123\u00a0456\u00a0789\u00a0012\u00a0345,50'],
  ['de-CH', '.', '’', '−123’456’789’012’345.50'],
  ['en-IN', '.', ',', '−12,34,56,78,90,12,345.50'],
  ['ar-EG', '٫', '٬', '−123,456,789,012,345.50'],
  // On the web, the reported grouping separator is a digit for these.
  ['ar-EG', '٫', '١', '−123,456,789,012,345.50'],
  ['fa-IR', '٫', '۱', '−123,456,789,012,345.50'],
  ['bn-BD', '.', '১', '−12,34,56,78,90,12,345.50'],
  // iOS lets the user choose the marks apart from the language.
  ['en-US', ',', '.', '−123.456.789.012.345,50'],
  ['en-US@posix', null, null, '−123,456,789,012,345.50'],
])('%s with marks %s and %s', (languageTag, decimalSeparator, digitGroupingSeparator, shown) => {
  const format = numberFormatOf({ languageTag, decimalSeparator, digitGroupingSeparator });
  expect(localise('−123456789012345.50', format)).toBe(shown);
});

test('leaves four digits ungrouped where the locale does', () => {
  const locale = { languageTag: 'es-ES', decimalSeparator: ',', digitGroupingSeparator: '.' };
  expect(localise('1234 + 12345', numberFormatOf(locale))).toBe('1234 + 12.345');
});

test('localises each number of a line, but never decimals or exponents', () => {
  expect(localise('(1234.5678 + 0.) × ≈1.5e−15 ÷ 0.011', DE_DE)).toBe(
    '(1.234,5678 + 0,) × ≈1,5e−15 ÷ 0,011'
  );
});

test('the clipboard gets the decimal mark and no grouping', () => {
  expect(forClipboard('-1234567.5', DE_DE)).toBe('-1234567,5');
});
