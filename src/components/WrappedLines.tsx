import type { ReactNode } from 'react';

/** The content of a text element, broken exactly where `fitText` chose. */
export function WrappedLines({ lines }: { lines: readonly string[] }): ReactNode {
  return lines.join('\n');
}
