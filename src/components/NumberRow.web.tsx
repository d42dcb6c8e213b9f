import type { CSSProperties, ReactElement } from 'react';

import type { NumberRowProps } from './NumberRow';

const ROW: CSSProperties = {
  display: 'flex',
  justifyContent: 'flex-end',
  columnGap: 2,
  contain: 'layout size',
};

/** While its height stays the same, a browser lays out nothing outside this row. */
export function NumberRow({ height, children }: NumberRowProps): ReactElement {
  // The outer element keeps it from being placed by a flex parent, which would undo that.
  return (
    <div>
      <div style={{ ...ROW, height }}>{children}</div>
    </div>
  );
}
