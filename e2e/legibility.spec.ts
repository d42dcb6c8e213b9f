import { expect, test } from './support/app';
import { drawnLines, faultsOnPage } from './support/ink';

const WINDOWS = [
  [320, 548],
  [360, 568],
  [390, 844],
  [640, 312],
];
const LEAST_MESSAGE_SIZES = [
  [1, 16],
  [1.5, 20],
];

for (const [width, height] of WINDOWS) {
  for (const [fontScale, leastSize] of LEAST_MESSAGE_SIZES) {
    test.describe(`${width}×${height} at ${fontScale}`, () => {
      test.use({ viewport: { width, height } });
      const linesOf = (app, id) =>
        app.get(id).filter({ visible: true }).last().evaluate(drawnLines);

      test('an amount is on one line wherever it is drawn', async ({ app, page }) => {
        await app.open({ fontScale });
        await page.keyboard.type('184217.17-45.90=');
        for (const [clicks, id, amount = '184,171.27'] of [
          [[], 'calc-display'],
          [['open-sum'], 'sum-row'],
          [[], 'sum-answer'],
          [['sum-row'], 'dialog-detail', '184,217.17'],
          [['line-change'], 'line-now', '184,217.17'],
          [['line-key-clear'], 'sum-note'],
          [['nav-back', 'open-history'], 'history-entry'],
          [['nav-back', 'key-convert'], 'converter-amount'],
        ]) {
          await app.click(...clicks);
          const texts = (await linesOf(app, id)).map(({ text }) => text);
          expect.soft(texts, id).toContainEqual(expect.stringContaining(amount));
        }
      });

      test('a long result keeps two decimals large, and has one mark', async ({ app, page }) => {
        await app.open({ fontScale });
        await page.keyboard.type('106.114/3=');
        const [first, rest] = await linesOf(app, 'calc-display');
        expect([first.text, rest.text]).toEqual(['35.37', '13333333']);
        expect(rest.size).toBeLessThan(first.size);
        await app.shows(/^calc-(rounded|state)$/, ['≈']);
      });

      test('every message is legible and whole', async ({ app, page }) => {
        async function expectLegible(...ids) {
          for (const id of ids) {
            const sizes = (await linesOf(app, id)).map(({ size }) => size);
            expect
              .soft(Math.min(...sizes), id)
              .toBeGreaterThanOrEqual(id.startsWith('tab') ? 14 : leastSize);
          }
        }
        const expectWhole = async () => expect.soft(await page.evaluate(faultsOnPage)).toEqual([]);

        await page.addInitScript(() =>
          Object.defineProperty(navigator, 'onLine', { value: false })
        );
        await app.open({ fontScale });
        for (const keys of [
          '1,234,56+',
          '12.5+1999.99/3',
          '1+2*1..',
          '1234567890123456',
          '2+5/0=',
        ]) {
          await page.keyboard.press('Escape');
          await page.keyboard.type(keys);
          await expectLegible('calc-note', 'calc-display', 'tab-calculator');
          await expectWhole();
        }
        await app.click('calc-copy');
        await expectLegible('toast');
        await expectWhole();
        await expect(app.get('toast')).toBeHidden();

        await page.keyboard.type('48+15%=');
        await app.click('open-sum', 'sum-row', 'line-remove');
        await expectLegible('sum-note');
        await app.click('sum-row', 'line-change');
        await page.keyboard.type('1..');
        await expectLegible('line-note', 'line-now');
        await expectWhole();

        await app.click('line-key-clear', 'nav-back', 'tab-converter');
        await page.keyboard.type('1+');
        await expectLegible('converter-note', 'rate-line');
        await expectWhole();
        await app.click('tab-settings', 'rates-refresh');
        await expectLegible('toast');
        await app.click('tab-calculator', 'open-history', 'history-clear', 'dialog-confirm');
        await expectLegible('toast');
      });
    });
  }
}

test('the state mark has one place, and takes no width from the number', async ({ app, page }) => {
  await app.open();
  await page.keyboard.type('1234567');
  const [alone] = await app.get('calc-display').evaluate(drawnLines);
  const places = new Set();
  for (const keys of ['*', '1', '+', '0', '=']) {
    await page.keyboard.type(keys);
    const { x, y } = await app.get('calc-state').boundingBox();
    places.add(`${Math.round(x)},${Math.round(y)}`);
  }
  expect(places.size).toBe(1);
  expect(await app.get('calc-display').evaluate(drawnLines)).toEqual([alone]);
});
