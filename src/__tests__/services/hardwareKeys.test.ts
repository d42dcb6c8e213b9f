import { readHardwareKey } from '@/services/keyboard';

import { EN_US } from '../support/engine';

const read = (decimalMark, groupMark, key, code = '') =>
  readHardwareKey({ key, code }, { ...EN_US, decimalMark, groupMark });

test.each([
  ['.', ',', '.', 'point'],
  ['.', ',', ',', 'groupMark'],
  [',', '.', ',', 'point'],
  [',', '.', '.', 'groupMark'],
  [',', '\u00a0', '.', 'point'],
  [',', '\u00a0', ' ', 'spacer'],
  ['.', '’', "'", 'spacer'],
  ['.', ',', '，', 'groupMark'],
  ['.', ',', 'X', '*'],
  ['.', ',', '٧', '7'],
  ['.', ',', '７', '7'],
  ['.', ',', 'Delete', 'clearEntry'],
  ['.', ',', '²', undefined],
  ['.', ',', 'F5', undefined],
])('with marks "%s" and "%s", the key "%s" means %j', (decimalMark, groupMark, key, meaning) => {
  expect(read(decimalMark, groupMark, key)).toEqual(meaning);
});

test.each([
  ['.', 'point'],
  [',', 'point'],
  ['Delete', 'clearEntry'],
])("the number pad's decimal key, sending %s, means %s", (key, meaning) => {
  expect(read(',', '.', key, 'NumpadDecimal')).toBe(meaning);
});
