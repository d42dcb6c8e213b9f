import * as fc from 'fast-check';

/** Small and large phones, upright and sideways, and a tablet, with the system's bars taken off. */
export const WINDOWS = [
  [320, 548],
  [360, 568],
  [375, 647],
  [390, 763],
  [568, 320],
  [640, 312],
  [750, 369],
  [768, 1004],
];

// Mostly near the smallest, where room is short.
const from = (least) =>
  fc.oneof(...[0, 40, 250, 900].map((more) => fc.integer({ min: least, max: least + more })));

/** Those in which everything must be whole and legible. */
export const fullWindow = fc.oneof(fc.tuple(from(320), from(548)), fc.tuple(from(640), from(312)));

/** Split screens too. */
export const anyWindow = fc.oneof(fc.tuple(from(240), from(240)), fullWindow);

export const isFullWindow = ([width, height]) =>
  (width >= 320 && height >= 548) || (width >= 640 && height >= 312);
