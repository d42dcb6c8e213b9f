/** The clicks that lead to each screen in turn, and to both kinds of dialog. History must have an entry. */
export const TOUR = [
  [],
  ['open-sum'],
  ['sum-row'],
  ['line-change'],
  ['line-key-7', 'line-key-multiply', 'line-key-2', 'line-key-equals'],
  ['nav-back', 'key-clear'],
  ['open-history'],
  ['history-open'],
  ['nav-back', 'history-clear'],
  ['dialog-cancel', 'nav-back', 'tab-converter'],
  ['to-currency', 'favourite-AMD'],
  ['nav-back', 'tab-settings'],
  ['open-profiles'],
];
