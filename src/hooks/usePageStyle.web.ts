import { useLayoutEffect } from 'react';

import { useLook } from '@/theme';

/** Gives public/index.html the colours of the page, the browser's bars and the focus ring. */
export function usePageStyle(): void {
  const { background, foreground, edge } = useLook().theme;
  useLayoutEffect(() => {
    const { style } = document.documentElement;
    style.background = background;
    style.scrollbarColor = `${edge} ${background}`;
    style.setProperty('--focus-ring', foreground);
    document.querySelector('meta[name="theme-color"]')?.setAttribute('content', background);
  }, [background, foreground, edge]);
}
