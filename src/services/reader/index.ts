export { withPlainCharacters } from './characters';
export { SURE_DECIMAL_MARK, type DecimalMark } from './marks';
export { readPastedText, type Reading } from './pastedText';
export { linesOf, termsOf, type ReadTerm } from './terms';
export { quoted, tokensOf } from './tokens';
export * from './typing';
