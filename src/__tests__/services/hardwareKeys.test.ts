import { readHardwareKey } from '@/services/keyboard';

import { EN_US } from '../support/engine';

const USE_POINT = { refusal: 'The decimal mark is a point (.)' };
const USE_COMMA = { refusal: 'The decimal mark is a comma (,)' };

test.each([
  ['.', ',', '.', 'point'],
  ['.', ',', ',', USE_POINT],
  [',', '.', ',', 'point'],
  [',', '.', '.', USE_COMMA],
  [',', '\u00a0', '.', 'point'],
  [',', '\u00a0', ' ', USE_COMMA],
  ['.', '’', "'", USE_POINT],
  ['.', ',', '，', USE_POINT],
  ['.', ',', 'X', '*'],
  ['.', ',', '٧', '7'],
  ['.', ',', '７', '7'],
  ['.', ',', '²', undefined],
  ['.', ',', 'F5', undefined],
])('with marks "%s" and "%s", the key "%s" means %j', (decimalMark, groupMark, key, meaning) => {
  expect(readHardwareKey(key, { ...EN_US, decimalMark, groupMark })).toEqual(meaning);
});
