import { FACE_KINDS, faceOf, highlightOf } from '@/theme/faces';
import { PALETTES } from '@/theme/palettes';
import { HIGHLIGHT_LEVELS } from '@/types/settings';

function luminance(colour) {
  const [red, green, blue] = /^#(..)(..)(..)$/
    .exec(colour)
    .slice(1)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const below = (minimum, pairs) =>
  pairs
    .filter(([, one, other]) => contrast(one, other) < minimum)
    .map(([name, one, other]) => `${name}: ${contrast(one, other).toFixed(2)}`);

test('the formula gives the WCAG figures', () => {
  expect(contrast('#000000', '#FFFFFF')).toBe(21);
  expect(contrast('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

describe.each(Object.values(PALETTES))('$name', (theme) => {
  const faces = FACE_KINDS.map((kind) => [kind, faceOf(theme, kind)]);

  test('all text reaches 7:1', () => {
    expect(theme.minContrast).toBeGreaterThanOrEqual(7);
    const pairs = [
      // Screens, dialogs, the tab bar and cards. The offline badge inverts the first pair.
      ...['background', 'keyBg'].flatMap((ground) =>
        ['foreground', 'muted', 'warning'].map((ink) => [
          `${ink} on ${ground}`,
          theme[ink],
          theme[ground],
        ])
      ),
      ...faces.flatMap(([kind, face]) => [
        [kind, face.ink, face.fill],
        ...HIGHLIGHT_LEVELS.map((level) => [
          `${kind}, ${level}`,
          face.ink,
          highlightOf(face, level).fill,
        ]),
      ]),
    ];
    expect(below(theme.minContrast, pairs)).toEqual([]);
  });

  test('at a blur, the pending operator is the opposite of the = key', () => {
    const [pending, equals] = [faceOf(theme, 'pending'), faceOf(theme, 'primary')];
    expect(contrast(pending.fill, equals.fill)).toBeGreaterThanOrEqual(7);
    expect(pending.edgeWidth).toBeGreaterThan(2 * faceOf(theme, 'operator').edgeWidth);
  });

  test('edges and outlines reach 3:1', () => {
    const pairs = [
      ['active field', theme.accent, theme.background],
      ...faces.map(([kind, face]) => [kind, face.edge, theme.background]),
    ];
    expect(below(3, pairs)).toEqual([]);
  });
});

test('Pure Black & White has those two colours only', () => {
  const colours = Object.values(PALETTES.pure_black_white).filter((value) => /^#/.test(value));
  expect(new Set(colours)).toEqual(new Set(['#000000', '#FFFFFF']));
});
