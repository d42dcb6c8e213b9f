/** The clicks that lead to each screen in turn, and to the dialog. History must have an entry. */
export const TOUR = [
  [],
  ['open-sum'],
  ['nav-back', 'open-history'],
  ['history-clear'],
  ['dialog-cancel', 'nav-back', 'tab-converter'],
  ['to-currency', 'favourite-AMD'],
  ['nav-back', 'tab-settings'],
  ['open-profiles'],
];
