/** Real touches. A place is a test ID or a point, and each finger has a number. */
export async function handOn(page) {
  const session = await page.context().newCDPSession(page);
  const down = new Map();
  const send = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  async function centreOf(place) {
    if (typeof place !== 'string') return place;
    const { x, y, width, height } = await page.getByTestId(place).first().boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  async function land(id, place) {
    down.set(id, { id, ...(await centreOf(place)) });
    await send('touchStart', [...down.values()]);
  }

  async function move(id, across, downwards = 0) {
    down.get(id).x += across;
    down.get(id).y += downwards;
    await send('touchMove', [...down.values()]);
  }

  async function lift(id) {
    await send('touchEnd', [down.get(id)]);
    down.delete(id);
  }

  async function tap(place) {
    await land(0, place);
    await lift(0);
  }

  /** Twice on the same spot, whatever the first tap puts there. */
  async function tapTwice(place, apartMs) {
    const point = await centreOf(place);
    await tap(point);
    await page.waitForTimeout(apartMs);
    await tap(point);
  }

  return { land, move, lift, tap, tapTwice };
}
