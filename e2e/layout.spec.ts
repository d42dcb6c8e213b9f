import { EVERY_KEY, keyIds } from '../src/__tests__/support/keyIds';
import { expect, test } from './support/app';

for (const [width, height] of [
  [320, 568],
  [390, 844],
  [768, 1024],
  [844, 390],
]) {
  for (const fontScale of [0.5, 1, 1.5]) {
    test(`${width}×${height} at ${fontScale}: keys and number are whole`, async ({ app, page }) => {
      await page.setViewportSize({ width, height });
      await app.open({ fontScale });
      const boxes = () => Promise.all(keyIds(EVERY_KEY).map((id) => app.get(id).boundingBox()));
      const before = await boxes();
      await page.keyboard.type('-888888888888.888');
      await app.shows('calc-display', '−888,888,888,888.888');
      expect(await boxes()).toEqual(before);
      for (const box of before) {
        expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(64);
        expect(box.x + box.width).toBeLessThanOrEqual(width);
        expect(box.y + box.height).toBeLessThanOrEqual(height - 64);
      }
      const mayScroll = width === 320 && fontScale > 1;
      await expect(app.get('calc-display')).toBeInViewport({ ratio: mayScroll ? 0.7 : 0.99 });
    });
  }
}
