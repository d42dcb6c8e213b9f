import { fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions, Platform, ScrollView, StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { control, launch, press, styleOf, textOf, textsOf, type, typeAmount } from '../support/app';

const setWindow = (width, height, fontScale = 1) =>
  Dimensions.set({ window: { width, height, scale: 3, fontScale } });
const isShown = (testID) => screen.queryByTestId(testID) !== null;
const lineCount = (testID) => textsOf(testID)[0].split('\n').length;

/** What a screen reader says for the element that the text is in. */
function wordsFor(testID) {
  let element = control(testID).parent;
  while (typeof element.type !== 'string' || !element.props.accessible) element = element.parent;
  return element.props['aria-label'];
}

afterEach(() => jest.restoreAllMocks());

describe('on Android 14, whose window leaves out the bars', () => {
  const BARS = { top: 49, bottom: 48, left: 0, right: 0 };
  // 914 less the bars and the tabs is 753, of which the keys have their share. From 817 they get 64.
  const KEY_HEIGHT = 71;

  beforeEach(() => {
    setWindow(411, 817);
    jest.replaceProperty(initialWindowMetrics, 'insets', BARS);
  });

  test('the first frame is laid out on the whole screen', async () => {
    jest.replaceProperty(initialWindowMetrics, 'frame', { x: 0, y: 0, width: 411, height: 914 });
    await launch();
    expect(styleOf('key-1').height).toBe(KEY_HEIGHT);
  });

  test('the measured root view outranks whatever was reported', async () => {
    await launch();
    fireEvent(control('frame'), 'layout', { nativeEvent: { layout: { width: 411, height: 914 } } });
    expect(styleOf('key-1').height).toBe(KEY_HEIGHT);
  });
});

test('on Android 15 text ends in a space, so that a last 2 or k is not wrapped away', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(35);
  await launch();
  await type('12');
  expect(['calc-display', 'key-2', 'open-history'].map(textOf)).toEqual([
    '12\u200a',
    '2\u200a',
    'History\u200a',
  ]);

  // At the large size, it would make the small line as high as the large one.
  await type('00/7=');
  const [decimals, space] = screen.getByTestId('calc-display').children.slice(-2);
  expect(space.props).toMatchObject({
    children: '\u200a',
    style: { lineHeight: StyleSheet.flatten(decimals.props.style).lineHeight },
  });
});

test.each([
  [320, 548],
  [568, 320],
])(
  "in %d×%d with the largest text, ours and the system's, nothing scrolls",
  async (width, height) => {
    setWindow(width, height, 3.57);
    await launch({ fontScale: 1.5 });
    fireEvent(control('frame'), 'layout', { nativeEvent: { layout: { width, height } } });
    await type('0.000001/7=');
    expect(textOf('calc-display')).toBe('1.42857142857e−7');
    expect(lineCount('calc-display') * styleOf('calc-display').lineHeight).toBeLessThan(height / 2);
    expect(control('calc-display').props.allowFontScaling).toBe(false);
    await type('>');
    expect(screen.UNSAFE_queryAllByType(ScrollView)).toEqual([]);
  }
);

test('a window too small for the keys scrolls', async () => {
  setWindow(330, 400);
  await launch();
  expect(screen.UNSAFE_queryAllByType(ScrollView)).toHaveLength(1);
});

test('a wrapped number and a wrapped sum are each read as one line of words', async () => {
  await launch();
  await type('-2000000000+100000=');
  expect(['calc-display', 'calc-expression'].map(lineCount)).toEqual([2, 2]);
  expect(wordsFor('calc-display')).toBe('equals minus 1,999,900,000');
  expect(wordsFor('calc-expression')).toBe('minus 2,000,000,000 plus 100,000 equals');
  await type('>');
  expect(wordsFor('converter-amount')).toBe('Amount, minus 1,999,900,000');
  expect(wordsFor('converter-result')).toBe('Result, minus 1,839,908,000.00');
});

test('a typed number, a total and an answer each have their own mark', async () => {
  await launch();
  const seen = [];
  for (const keys of ['12', '-', '4', '*-', '2=', '/3=']) {
    await type(keys);
    const mark = screen.queryByTestId('calc-state', { includeHiddenElements: true });
    seen.push([mark?.props.children, textOf('calc-display'), wordsFor('calc-display')]);
  }
  expect(seen).toEqual([
    [undefined, '12', '12'],
    ['−', '12', '12 minus'],
    ['−', '4', 'minus 4'],
    ['×', '−', 'times minus'],
    ['=', '20', 'equals 20'],
    [undefined, '6.66666666667', 'equals about 6.66666666667'],
  ]);
});

test('a refusal is a note that outranks help, and goes with the next key', async () => {
  await launch();
  await type('1..');
  expect([textOf('calc-note'), isShown('toast')]).toEqual(['Already has a decimal mark', false]);
  await type('5');
  expect(isShown('calc-note')).toBe(false);
  await type('+2/');
  expect(textOf('calc-note')).toBe('Only 2 is divided');
  await type('%');
  expect(textOf('calc-note')).toBe('Type a number first');
});

test('the display opens the list and brings a sum back, also when simplified', async () => {
  await launch();
  await type('12+3');
  expect(isShown('sum-restore')).toBe(false);
  await type('C');
  expect(within(control('open-sum')).queryByTestId('sum-restore')).toBeNull();
  await press('sum-restore', 'open-sum');
  expect(textsOf('sum-row')).toHaveLength(2);
  await press('nav-back', 'key-clear', 'tab-settings', 'simplifiedUi', 'tab-calculator');
  expect(['open-sum', 'sum-restore', 'calc-display'].map(isShown)).toEqual([true, true, true]);
});

test('a key draws neither the tools nor the display’s button again', async () => {
  await launch();
  const drawn = () => ['open-history', 'open-sum'].map((testID) => control(testID).props);
  const before = drawn();
  await type('12+3=');
  drawn().forEach((props, index) => expect(props).toBe(before[index]));
});

test('the converter notes a refusal, and Clear empties the amount', async () => {
  await launch();
  await press('tab-converter');
  await typeAmount('24.99.');
  expect(textOf('converter-note')).toBe('Already has a decimal mark');
  await press('amount-clear');
  expect(isShown('converter-note')).toBe(false);
  await typeAmount('8');
  expect(textOf('converter-amount')).toBe('8');
});

test('a History row shows the end of a long sum, and then its answer', async () => {
  await launch();
  await type(`${'11+'.repeat(24)}7=`);
  await press('open-history');
  expect(textOf('history-entry')).toMatch(/^…( \+ 11){6,20} \+ 7 = 271/);
  await press('history-delete');
  expect(textOf('dialog-detail')).toBe('25 lines = 271');
});
