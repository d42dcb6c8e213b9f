import { getAvailableVoicesAsync } from 'expo-speech';

import { launch, restart } from '../support/app';
import { allowLoggedFailures } from '../support/logs';

beforeEach(allowLoggedFailures);

test('the app reloads for a speech engine that has shut down, but not for one that never worked', async () => {
  const reload = (globalThis.expo.reloadAppAsync = jest.fn());
  const noVoices = new Error('Unable to get voices');
  getAvailableVoicesAsync.mockRejectedValueOnce(noVoices);
  await launch({ soundsOn: true, soundKind: 'voice' });
  await restart();
  expect(reload).not.toHaveBeenCalled();

  // A new Activity draws the app anew in the same JavaScript, as `restart` does.
  getAvailableVoicesAsync.mockRejectedValueOnce(noVoices);
  await restart();
  expect(reload).toHaveBeenCalledTimes(1);
});
