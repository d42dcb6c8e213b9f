import { fireEvent, screen } from '@testing-library/react-native';

import { press, wait } from './app';
import { keyIds } from './keyIds';

/** Long enough for what is said once the screen has changed. */
const SETTLED_MS = 1000;

export const labelsOf = (testID) =>
  screen
    .queryAllByTestId(testID)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);

/** In the list. `action` is change, add or remove, and lines count from 1. */
export async function correctLine(line, action) {
  fireEvent(screen.getAllByTestId('sum-row')[line - 1], 'accessibilityTap');
  await press(`line-${action}`);
  await wait(SETTLED_MS);
}

export async function typeInEditor(keys) {
  await press(...keyIds(keys, 'line-key-'));
  await wait(SETTLED_MS);
}
