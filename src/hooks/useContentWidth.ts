import { space } from '@/theme';

import { useTabArea } from './useTabArea';

const WIDEST_CONTENT = 680;

/** The width of the centred column on a screen that scrolls. */
export function useContentWidth(): number {
  return Math.min(useTabArea().width - 2 * space.medium, WIDEST_CONTENT);
}
