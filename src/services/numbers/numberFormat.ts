export interface NumberFormat {
  readonly decimalMark: '.' | ',';
  readonly groupMark: string;
  /** Indian style, `12,34,567`. */
  readonly groupsInPairs: boolean;
  /** Spanish and Polish, among others, write `1234` but `12 345`. */
  readonly groupsFourDigits: boolean;
}

export interface DeviceLocale {
  readonly languageTag: string;
  readonly decimalSeparator: string | null;
  readonly digitGroupingSeparator: string | null;
}

export const NO_BREAK_SPACE = '\u00a0';

type Grouping = Pick<NumberFormat, 'groupsInPairs' | 'groupsFourDigits'>;

// Hermes can only be trusted to format small doubles, so the pattern is read off two samples.
function groupingOf(languageTag: string): Grouping {
  try {
    const formatter = new Intl.NumberFormat(languageTag);
    const million = Array.from(formatter.format(1e6));
    const zero = million.at(-1);
    return {
      groupsInPairs: million.at(-7) !== zero,
      groupsFourDigits: Array.from(formatter.format(1000)).length > 4,
    };
  } catch {
    // Browsers report tags that Intl rejects, such as en-US@posix.
    return { groupsInPairs: false, groupsFourDigits: true };
  }
}

function groupMarkOf(reported: string, decimalMark: string): string {
  if (/^\s$/.test(reported)) return NO_BREAK_SPACE; // Lexend has no narrow space.
  if (/^[.,'’]$/.test(reported) && reported !== decimalMark) return reported;
  return decimalMark === ',' ? '.' : ',';
}

/** Digits are always Latin, so a locale with digits of its own gets the Latin marks too. */
export function numberFormatOf(locale: DeviceLocale): NumberFormat {
  const decimalMark = locale.decimalSeparator === ',' ? ',' : '.';
  return {
    decimalMark,
    groupMark: groupMarkOf(locale.digitGroupingSeparator ?? '', decimalMark),
    ...groupingOf(locale.languageTag),
  };
}

function group(digits: string, format: NumberFormat): string {
  if (digits.length < (format.groupsFourDigits ? 4 : 5)) return digits;
  const boundaries = format.groupsInPairs ? /\B(?=(\d{2})*\d{3}$)/g : /\B(?=(\d{3})+$)/g;
  return digits.replace(boundaries, format.groupMark);
}

/** Applies the locale's marks to every number in locale-free text. */
export function localise(text: string, format: NumberFormat): string {
  return text.replace(/(\d+)(\.\d*)?/g, (_, whole: string, decimals?: string) => {
    return group(whole, format) + (decimals ? format.decimalMark + decimals.slice(1) : '');
  });
}

/** Ungrouped, for pasting into other apps. */
export function forClipboard(decimalText: string, format: NumberFormat): string {
  return decimalText.replace('.', format.decimalMark);
}

export function decimalMarkName({ decimalMark }: NumberFormat): string {
  return decimalMark === ',' ? 'comma' : 'point';
}
