import { expect, test } from './support/app';

const RUNS = 4;
const RESTARTS = 5;
const PRESSES = 260;

/** Runs in the page. Presses controls as assistive technology would, and reports what went wrong. */
async function pressAtRandom({ seed, presses, isDiskFull }) {
  const random = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
  const storedIds = () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('history'))
      .flatMap((key) => JSON.parse(localStorage[key]).data.map(({ id }) => id));
  if (isDiskFull) {
    Storage.prototype.setItem = () => {
      throw new Error('Disk full');
    };
  }
  for (let count = 0; count < presses; count++) {
    const scope = document.querySelector('[data-testid=dialog]') ?? document;
    const all = [
      ...scope.querySelectorAll('button, [role=tab], [role=radio], [role=switch], [role=checkbox]'),
    ].filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'));
    const ways = all.filter(({ dataset }) =>
      /tab-calculator|nav-back|key-equals/.test(dataset.testid)
    );
    const pool = ways.length > 0 && random() < 0.1 ? ways : all;
    const control = pool[Math.floor(random() * pool.length)];
    const name = control.dataset.testid;
    const deletes = name === 'dialog-confirm' && /Delete|history/.test(scope.textContent);
    const before = storedIds();
    control.click();
    await new Promise((resolve) => setTimeout(() => setTimeout(resolve)));

    const fault = /NaN|Infinity|undefined|Something went wrong/.exec(document.body.textContent);
    if (fault) return `${fault[0]} after ${name}`;
    if (deletes) await new Promise((resolve) => setTimeout(resolve, 100));
    else if (before.some((id) => !storedIds().includes(id))) return `history lost after ${name}`;
  }
  return 'nothing';
}

for (let run = 1; run <= RUNS; run++) {
  test(`monkey ${run} of ${RUNS}: ${RESTARTS * PRESSES} presses`, async ({ app, page }) => {
    await app.open();
    for (let start = 0; start < RESTARTS; start++) {
      if (start === 2) await page.route('**/v2/rates*', (route) => route.abort());
      const plan = { seed: run * 7919 + start * 104729, presses: PRESSES, isDiskFull: start === 3 };
      expect(await page.evaluate(pressAtRandom, plan)).toBe('nothing');
      await page.reload();
      await app.get('key-1').waitFor({ state: 'attached' });
    }
  });
}
