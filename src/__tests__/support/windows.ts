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
