import { readHardwareKey } from '@/services/keyboard';

test.each([
  ['.', { key: 'point', character: '.' }],
  ['，', { key: 'point', character: ',' }],
  ['\u00a0', { character: ' ' }],
  ['’', { character: "'" }],
  ['X', { key: '*', isLetter: true }],
  [':', { key: '/' }],
  ['−', { key: '-' }],
  ['٧', { key: '7', character: '7' }],
  ['７', { key: '7', character: '7' }],
  ['Delete', { key: 'clearEntry' }],
  ['²', { character: '²' }],
  ['Dead', { character: '^' }],
  ['F5', undefined],
])('the key "%s" means %j', (key, meaning) => {
  expect(readHardwareKey({ key, code: '' })).toEqual(meaning);
});

test.each([
  ['.', { key: 'point', character: '٫' }],
  [',', { key: 'point', character: '٫' }],
  ['Delete', { key: 'clearEntry' }],
])("the number pad's decimal key, sending %s, means %j", (key, meaning) => {
  expect(readHardwareKey({ key, code: 'NumpadDecimal' })).toEqual(meaning);
});
