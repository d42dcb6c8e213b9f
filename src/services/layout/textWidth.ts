// Advance widths of Lexend ExtraBold, per 1000 em. Kerning and the Medium weight narrow them.
const DIGITS = [705, 589, 548, 619, 681, 609, 589, 558, 607, 588];
const LOWER_CASE = [
  671, 671, 550, 663, 586, 393, 678, 653, 338, 338, 652, 328, 981, 653, 652, 671, 671, 478, 502,
  405, 658, 620, 849, 626, 638, 580,
];
const UPPER_CASE = [
  698, 709, 701, 783, 659, 625, 788, 788, 590, 675, 742, 613, 884, 813, 825, 675, 825, 705, 638,
  691, 777, 714, 995, 713, 702, 694,
];
const SIGNS = [296, 270, 292, 272, 338, 338, 599, 580, 554, 597, 649, 630, 1026, 400, 400, 796];
const OTHER_WIDTH = 690;

const pair = (characters: string, widths: number[]): [string, number][] =>
  widths.map((width, index) => [characters.charAt(index), width]);

const WIDTHS = new Map([
  ...pair('0123456789', DIGITS),
  ...pair('abcdefghijklmnopqrstuvwxyz', LOWER_CASE),
  ...pair('ABCDEFGHIJKLMNOPQRSTUVWXYZ', UPPER_CASE),
  ...pair(",.’' \u00a0+−×÷=≈%()…", SIGNS),
]);

/** Platforms round each glyph to whole pixels in their own way. */
const ALLOWANCE = 1.02;

/** The tightest line that holds a comma's tail and a y: phones clip text to its line box. */
export const LINE_HEIGHT = 1.22;
/** Added after each character of a number, in em. Without it, the feet of 22 all but touch. */
export const NUMBER_TRACKING = 0.04;

export function widthInEm(text: string): number {
  let width = 0;
  for (const character of text) width += WIDTHS.get(character) ?? OTHER_WIDTH;
  return (width * ALLOWANCE) / 1000;
}

export function numberWidthInEm(text: string): number {
  return widthInEm(text) + text.length * NUMBER_TRACKING;
}

/** The size at which a label is whole on one line of the given width. */
export function labelSize(label: string, width: number, wantedSize: number): number {
  return Math.min(wantedSize, Math.floor(width / widthInEm(label)));
}

export function widestWordInEm(text: string): number {
  return Math.max(...text.split(/[ -]/).map(widthInEm));
}
