// These run in the page, and measure the glyphs that the browser drew, not the app's width table.

/** Text that is cut, covered or run into other text, and controls that are small or not whole. */
export function faultsOnPage() {
  const pen = document.createElement('canvas').getContext('2d');
  const isShown = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"], h1');
  const holds = (outer, inner, edge = 0) =>
    inner.left >= outer.left + edge - 0.5 &&
    inner.right <= outer.right - edge + 0.5 &&
    inner.top >= outer.top + edge - 0.5 &&
    inner.bottom <= outer.bottom - edge + 0.5;
  const meet = (one, other) =>
    Math.min(one.right, other.right) - Math.max(one.left, other.left) > 0.5 &&
    Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top) > 0.5;
  const page = new DOMRect(0, 0, innerWidth, innerHeight);

  function inkOf(node, index) {
    const range = new Range();
    range.setStart(node, index);
    range.setEnd(node, index + 1);
    const { left, top } = range.getBoundingClientRect();
    const { fontSize, fontFamily } = getComputedStyle(node.parentElement);
    pen.font = `${fontSize} ${fontFamily}`;
    const glyph = pen.measureText(node.data[index]);
    const baseline = top + glyph.fontBoundingBoxAscent;
    return {
      left: left - glyph.actualBoundingBoxLeft,
      right: left + glyph.actualBoundingBoxRight,
      top: baseline - glyph.actualBoundingBoxAscent,
      bottom: baseline + glyph.actualBoundingBoxDescent,
    };
  }

  // Also by an outline that a browser would draw over, and by the text's own lines, as on a phone.
  function isCut(ink, text) {
    const lines = text.getBoundingClientRect();
    if (ink.top < lines.top - 1 || ink.bottom > lines.bottom + 1) return true;
    for (let box = text; box; box = box.parentElement) {
      const { overflow, borderTopWidth } = getComputedStyle(box);
      const edge = parseFloat(borderTopWidth);
      if ((edge > 0 || overflow !== 'visible') && !holds(box.getBoundingClientRect(), ink, edge))
        return true;
    }
    return !holds(page, ink);
  }

  const faults = new Set();
  const drawn = [...document.querySelectorAll('svg')]
    .filter(isShown)
    .map((icon) => ({ text: icon, ink: icon.getBoundingClientRect() }));
  const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const text = node.parentElement.closest('[dir="auto"]');
    if (!text || !isShown(text)) continue;
    for (const { index } of node.data.matchAll(/\S/g)) {
      const ink = inkOf(node, index);
      const onTop = document.elementFromPoint(
        (ink.left + ink.right) / 2,
        (ink.top + ink.bottom) / 2
      );
      if (isCut(ink, text)) faults.add(`cut: ${text.textContent}`);
      else if (!text.contains(onTop)) faults.add(`covered: ${text.textContent}`);
      if (drawn.some((other) => other.text !== text && meet(other.ink, ink)))
        faults.add(`run into: ${text.textContent}`);
      drawn.push({ text, ink });
    }
  }

  for (const control of [...document.querySelectorAll('button, [role="tab"]')].filter(isShown)) {
    const box = control.getBoundingClientRect();
    const onTop = document.elementFromPoint(box.x + box.width / 2, box.bottom - 2);
    const isWhole = holds(page, box) && control.contains(onTop);
    if (!isWhole || Math.min(box.width, box.height) < 63.95)
      faults.add(`control: ${control.ariaLabel}`);
  }
  return [...faults];
}

/** Pairs of digits in an element's text that are under a pixel apart. */
export function touchingDigits(element) {
  const digits = [];
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    for (const { 0: digit, index } of node.data.matchAll(/\d/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + 1);
      const { fontSize, fontFamily } = getComputedStyle(node.parentElement);
      digits.push({ digit, font: `${fontSize} ${fontFamily}`, box: range.getBoundingClientRect() });
    }
  }

  // Draws the two where the page has them, the second a pixel fatter, and keeps what they share.
  function touch(first, second) {
    const pen = new OffscreenCanvas(800, 480).getContext('2d');
    pen.scale(4, 4);
    Object.assign(pen, { font: first.font, lineWidth: 2, lineJoin: 'round' });
    pen.fillText(first.digit, 0, 100);
    pen.globalCompositeOperation = 'source-in';
    pen.font = second.font;
    pen.strokeText(second.digit, second.box.x - first.box.x, 100 + second.box.y - first.box.y);
    return pen.getImageData(0, 0, 800, 480).data.some((value) => value > 128);
  }
  return digits
    .slice(1)
    .flatMap((next, index) => (touch(digits[index], next) ? digits[index].digit + next.digit : []));
}

/** An element's text as the browser broke it into lines, with the size of each. */
export function drawnLines(element) {
  const lines = [];
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const size = parseFloat(getComputedStyle(node.parentElement).fontSize);
    for (const { 0: character, index } of node.data.matchAll(/\S/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + 1);
      const { top } = range.getBoundingClientRect();
      if (!(Math.abs(top - lines.at(-1)?.top) < size / 2)) lines.push({ text: '', size, top });
      lines.at(-1).text += character;
    }
  }
  return lines;
}
