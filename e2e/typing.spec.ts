import { expect, test } from './support/app';

/** After Escape. `<` is Backspace. */
async function typeAfresh(page, typing) {
  for (const key of ['Escape', ...typing])
    await page.keyboard.press(key === '<' ? 'Backspace' : key);
}

const TYPING = {
  'en-US': {
    '3,7*35=': '129.5',
    '0,125': '0.125',
    '1,234': '1,234',
    '1,2345': '1.2345',
    '1234,567': '1,234.567',
    '-1,234,567.5': '−1,234,567.5',
    '1,234,5': '12,345',
    '1,5,': '1.5',
    '1,25,000': '125,000',
    '1,28<34': '1,234',
    '1,234<': '1.23',
    '1,235<4,567': '1,234,567',
    '1.234,56': '1,234.56',
    '80:40=': '2',
    '$5 + $3 =': '8',
    '1..5': '1.5',
    '3.499.': '3.499',
    '3.499.<': '3.49',
    '1.234.5+0=': '1.2345',
    '1.234.567': '1,234,567',
    '1,235+<<4,567': '1,234,567',
    '12 + <<': '1',
    '100 MXN + 5=': '105',
    'tax 5=': '5',
    '2xx3=': '6',
    '007<<': '0',
    '2*3=.5': '0.5',
    '20% of 150=': '30',
    ',500': '0.500',
    '2+1,000*1,5=': '1,502',
  },
  'de-DE': { '10*0.8=': '8', '1.234,5': '1.234,5', '12.50': '12,50', '1,234.56': '1.234,56' },
  'en-IN': { '12,34,567': '12,34,567', '12,34': '12.34' },
  'fr-FR': { '1 234,5': '1 234,5', '1.234': '1 234', '1.23': '1,23' },
  'de-CH': { "1'234.5": /^1['’]234\.5$/ },
};

for (const [locale, cases] of Object.entries(TYPING)) {
  test.describe(locale, () => {
    test.use({ locale });
    test('a grouping mark is the decimal mark unless it groups', async ({ app, page }) => {
      await app.open();
      for (const [typing, display] of Object.entries(cases)) {
        await typeAfresh(page, typing);
        await app.shows('calc-display', display);
      }
    });
  });
}

test.describe('pt-BR', () => {
  test.use({ locale: 'pt-BR' });
  test("the number pad's point is the decimal mark", async ({ app, page }) => {
    await app.open();
    await page.keyboard.type('15');
    await app.get('app').dispatchEvent('keydown', { key: '.', code: 'NumpadDecimal' });
    await page.keyboard.type('790');
    await app.shows('calc-display', '15,790');
  });
});

test('a key on the screen ends the guessing at a grouping mark', async ({ app, page }) => {
  await app.open();
  await page.keyboard.type('1,2');
  await app.type('C1.2');
  await page.keyboard.type('34');
  await app.shows('calc-display', '1.234');
});

const STOPS = {
  'en-US': [
    ['(2+3)*4=', '', "Can't use “(”"],
    ['2^3=', '2', "Can't use “^”"],
    ['1.5e3=', '1.5', "Can't use “e”"],
    ['XOF 500=', '0 ×', "Can't use “O”"],
    ['5+2k=', '5 + 2', "Can't use “k”"],
    ['1,234,56+1=', '123,456', '“1,234,56” is not a number'],
    ['12 5*2=', '125', '“12 5” is not a number'],
    ['10 mod 3=', '10', '“10 mod 3” is not a number'],
  ],
  'de-DE': [['1.234.56=', '123.456', '“1.234.56” is not a number']],
};

for (const [locale, cases] of Object.entries(STOPS)) {
  test.describe(locale, () => {
    test.use({ locale });
    test('what the calculator lacks stops the typing, and is named', async ({ app, page }) => {
      await app.open();
      for (const [typing, expression, cause] of cases) {
        await typeAfresh(page, typing);
        await app.shows('calc-note', `${cause}. Press Backspace`);
        await app.shows('calc-expression', expression);
      }
    });
  });
}

test('only Backspace or C ends a stop, on the screen too', async ({ app, page }) => {
  await app.open();
  await typeAfresh(page, '12^3<*2=');
  await app.shows('calc-expression', '12 × 2 =');
  for (const [key, expression] of [
    ['5', '125'],
    ['<', '127'],
    ['C', '7'],
  ]) {
    await typeAfresh(page, '12^');
    await app.type(key);
    await page.keyboard.type('7');
    await app.shows('calc-expression', expression);
  }
});

test('a stop outlasts a C that is cancelled and a visit to another screen', async ({
  app,
  page,
}) => {
  await app.open({ confirmClear: true });
  await page.keyboard.type('2^');
  await app.click('key-clear', 'dialog-cancel', 'tab-converter');
  await page.keyboard.type('4');
  await app.shows('converter-amount', '4');
  await app.click('tab-calculator');
  await page.keyboard.type('3');
  await app.shows('calc-note', "Can't use “^”. Press Backspace");
  await app.click('key-clear', 'dialog-confirm');
  await page.keyboard.type('3');
  await app.shows('calc-expression', '3');
});

test('a stop in the editor ends with the edit, and Back says that it cancelled', async ({
  app,
  page,
}) => {
  await app.open();
  await page.keyboard.type('1+2=');
  await app.click('open-sum', 'sum-row', 'line-change');
  await page.keyboard.type('2^');
  await page.goBack();
  await expect(page.getByRole('status')).toHaveText('Not changed, total 3');
  await app.click('sum-row', 'line-change');
  await page.keyboard.type('7');
  await app.shows('line-now', '7');
});

test('the keys on the screen know how a keyboard’s number was typed', async ({ app, page }) => {
  await app.open();
  await page.keyboard.type('1,235');
  await app.type('<');
  await expect(page.getByRole('status')).toHaveText('deleted 5, 1.23');
  await page.keyboard.type('4,56');
  for (const key of ['key-add', 'key-equals', 'key-convert']) {
    await app.click(key);
    await app.shows('calc-note', '“1,234,56” is not a number. Press Backspace');
    await app.shows('calc-expression', '123,456');
  }
});

test('an operator stops the typing in the converter, until Clear', async ({ app, page }) => {
  await app.open();
  await app.click('tab-converter');
  await typeAfresh(page, '5+3');
  await app.shows('converter-note', "Can't use “+”. Press Backspace");
  await app.shows('converter-amount', '5');
  await app.click('amount-clear');
  await page.keyboard.type('$1,250.5');
  await app.shows('converter-amount', '1,250.5');
});
