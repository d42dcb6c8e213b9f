import { expect, test } from './support/app';

async function paste(page, text, shortcut = 'Control+v') {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await page.keyboard.press(shortcut);
}

test('Ctrl or Cmd+V pastes on the calculator, in the editor and in the converter', async ({
  app,
  page,
}) => {
  await app.open();
  await paste(page, 'Price\r\n$1,234.56\r\n\r\n5.44 usd\r\n');
  await app.shows('calc-display', '1,240');
  await app.shows('calc-note', 'Pasted 2 lines');
  await expect(page.getByRole('status')).toHaveText('Pasted 2 lines, total 1,240');

  await app.click('open-sum', 'sum-row', 'line-change');
  await paste(page, '1+1');
  await app.shows('line-note', 'Paste one amount here');
  await paste(page, '4.56', 'Meta+v');
  await app.shows('line-now', '4.56');
  await app.click('line-key-equals');
  await app.shows('sum-answer', '10');

  await app.click('nav-back', 'tab-converter');
  await paste(page, '1\u202f234,50\u00a0€');
  await app.shows('converter-amount', '1,234.50');
  await paste(page, '2+2');
  await app.shows('converter-note', 'Paste one amount here');
  await app.shows('converter-amount', '1,234.50');
});

test('Paste reads back all 20 digits of Copy, into an empty calculator’s list', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open();
  await page.keyboard.type('2/3=');
  await app.click('calc-copy', 'key-clear', 'open-sum', 'sum-paste');
  await app.shows('sum-answer', '0.66666666666666666667');
});

test('a browser that denies the clipboard is told apart from an empty one', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await app.open();
  await app.click('open-sum', 'sum-paste');
  await app.shows('sum-note', 'Clipboard access denied');
  await paste(page, '');
  await app.shows('sum-note', 'Clipboard empty or denied');
});
