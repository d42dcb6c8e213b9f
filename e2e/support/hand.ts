/** Real touches and a real mouse. A place is a test ID or a point, and each finger has a number. */
export async function handOn(page) {
  const session = await page.context().newCDPSession(page);
  const down = new Map();
  let lastTime = 0;
  let nextTime = null;

  function dispatch(method, event) {
    [lastTime, nextTime] = [nextTime ?? Date.now(), null];
    return session.send(method, { ...event, timestamp: lastTime / 1000 });
  }
  const send = (type, touchPoints) => dispatch('Input.dispatchTouchEvent', { type, touchPoints });
  const mouse = (type, point) =>
    dispatch('Input.dispatchMouseEvent', { type, ...point, button: 'left', clickCount: 1 });

  /** The next event is dated exactly this long after the last, however busy the machine is. */
  async function wait(ms) {
    nextTime = lastTime + ms;
    await page.waitForTimeout(ms);
  }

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

  async function cancel() {
    await send('touchCancel', []);
    down.clear();
  }

  async function tap(place) {
    await land(0, place);
    await lift(0);
  }

  /** Twice on the same spot, whatever the first tap puts there. */
  async function tapTwice(place, apartMs) {
    const point = await centreOf(place);
    await tap(point);
    await wait(apartMs);
    await tap(point);
  }

  return { centreOf, land, move, lift, cancel, tap, tapTwice, mouse, wait };
}
