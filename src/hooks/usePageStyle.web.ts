import { useLayoutEffect } from 'react';

import { stroke, useLook } from '@/theme';

/** Themes what React Native styles cannot reach: the page, its scroll bars and the focus ring. */
export function usePageStyle(): void {
  const { background, foreground, edge } = useLook().theme;
  useLayoutEffect(() => {
    const sheet = document.createElement('style');
    sheet.textContent = `
      html { background: ${background}; scrollbar-color: ${edge} ${background}; }
      :focus-visible {
        outline: ${stroke.medium}px solid ${foreground} !important;
        outline-offset: 1px !important;
      }`;
    document.head.append(sheet);
    return () => sheet.remove();
  }, [background, foreground, edge]);
}
