import { decimalMarkName, localise, type NumberFormat } from './numberFormat';

const WORDS: Record<string, string> = {
  '+': 'plus',
  '−': 'minus',
  '×': 'times',
  '÷': 'divided by',
  '%': 'percent',
  '=': 'equals',
  '≈': 'about',
  '(': 'open bracket',
  ')': 'close bracket',
};

/** Turns locale-free text with symbols into what a screen reader should say. */
export function inWords(text: string, format: NumberFormat): string {
  const spelled = text
    .replace(/(\d)\.(?!\d)/g, `$1 ${decimalMarkName(format)}`)
    .replace(/(\d)e(?=[−\d])/g, '$1 times 10 to the power ')
    .replace(/[+−×÷%=≈()]/g, (symbol) => ` ${WORDS[symbol]} `)
    .replace(/ +(?=[ ,])/g, '')
    .trim();
  return localise(spelled, format);
}
