const CHARACTERS =
  "0123456789abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ,.’' \u00a0+−×÷=≈%()…:?-“”";

const widthsOf = (widths: number[]): Map<string, number> =>
  new Map(widths.map((width, index) => [CHARACTERS.charAt(index), width]));

/** Advance widths of Lexend Medium and ExtraBold, per 1000 em. */
const WIDTHS = {
  plain: widthsOf([
    631, 522, 548, 551, 635, 578, 565, 546, 586, 560, 642, 640, 539, 641, 586, 393, 656, 609, 293,
    283, 589, 270, 936, 609, 624, 641, 640, 421, 485, 389, 618, 584, 812, 578, 595, 507, 698, 688,
    684, 757, 625, 608, 771, 768, 505, 650, 734, 602, 869, 798, 793, 644, 793, 697, 627, 604, 749,
    714, 995, 692, 670, 668, 274, 238, 253, 221, 294, 294, 593, 580, 501, 597, 586, 576, 885, 374,
    374, 652, 238, 520, 413, 469, 466,
  ]),
  heavy: widthsOf([
    705, 589, 548, 619, 681, 609, 589, 558, 607, 588, 671, 671, 550, 663, 586, 393, 678, 653, 338,
    338, 652, 328, 981, 653, 652, 671, 671, 478, 502, 405, 658, 620, 849, 626, 638, 580, 698, 709,
    701, 783, 659, 625, 788, 788, 590, 675, 742, 613, 884, 813, 825, 675, 825, 705, 638, 691, 777,
    714, 995, 713, 702, 694, 296, 270, 292, 272, 338, 338, 599, 580, 554, 597, 649, 630, 1026, 400,
    400, 796, 270, 547, 472, 532, 532,
  ]),
};
const OTHER_WIDTH = 690;

export type Weight = keyof typeof WIDTHS;

/** Platforms round each glyph to whole pixels in their own way. */
const ALLOWANCE = 1.02;

/** The tightest line that holds a comma's tail and a y: phones clip text to its line box. */
export const LINE_HEIGHT = 1.22;
/** Added after each character of a number, in em. Without it, the feet of 22 all but touch. */
export const NUMBER_TRACKING = 0.04;

export function widthInEm(text: string, weight: Weight = 'heavy'): number {
  const widths = WIDTHS[weight];
  let width = 0;
  for (const character of text) width += widths.get(character) ?? OTHER_WIDTH;
  return (width * ALLOWANCE) / 1000;
}

export function numberWidthInEm(text: string): number {
  return widthInEm(text) + text.length * NUMBER_TRACKING;
}

export function widestWordInEm(text: string): number {
  return Math.max(...text.split(/[ -]/).map((word) => widthInEm(word)));
}

/** The wanted size or the most that the limits allow, in whole points. Android throws on 0. */
export function sizeWithin(wantedSize: number, ...limits: number[]): number {
  return Math.max(1, Math.floor(Math.min(Math.round(wantedSize), ...limits)));
}

/** The size at which a label is whole on one line of the given width. */
export function labelSize(label: string, width: number, wantedSize: number): number {
  return sizeWithin(wantedSize, width / widthInEm(label));
}
