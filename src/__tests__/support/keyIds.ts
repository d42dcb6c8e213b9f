const KEY_NAMES = {
  '.': 'point',
  '+': 'add',
  '-': 'subtract',
  '*': 'multiply',
  '/': 'divide',
  '%': 'percent',
  '=': 'equals',
  '<': 'backspace',
  '>': 'convert',
  C: 'clear',
};

export const EVERY_KEY = `0123456789${Object.keys(KEY_NAMES).join('')}`;

/** Test IDs for keys written as in key-sequences.tsv, with > for → Convert. */
export const keyIds = (keys, prefix = 'key-') =>
  [...keys].map((key) => prefix + (KEY_NAMES[key] ?? key));
