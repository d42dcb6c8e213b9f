import { Platform, type ViewProps } from 'react-native';

// A browser gives a name to an element, in place of its text, only if it has this role.
const ROLE = Platform.OS === 'web' ? 'img' : undefined;

/** Props that make a view one element, which a screen reader says in the given words. */
export function readAs(words: string): ViewProps {
  return { accessible: true, role: ROLE, 'aria-label': words };
}
