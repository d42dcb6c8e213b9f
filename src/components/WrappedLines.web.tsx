import type { CSSProperties, ReactNode } from 'react';

const LINE: CSSProperties = { display: 'inline-block', minWidth: '100%', whiteSpace: 'pre' };

/** Blocks make the breaks, so that no character is added to a number that is selected or read. */
export function WrappedLines({ lines }: { lines: readonly string[] }): ReactNode {
  if (lines.length === 1) return lines[0];
  return lines.map((line, index) => (
    <span key={index} style={LINE}>
      {line}
    </span>
  ));
}
