import { act, screen } from '@testing-library/react-native';

import { useStore } from '@/store';

import { launch, press, textOf, type } from '../support/app';

test('a rendering error shows a readable screen with a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await launch();
  await type('130+');
  // Storage would never let this in, so it stands for any fault in drawing a screen.
  act(() => useStore.setState(({ converter }) => ({ converter: { ...converter, toCode: '???' } })));
  await press('tab-converter');
  expect(screen.getByText('Something went wrong')).toBeVisible();

  await press('crash-recover');
  await type('5=');
  expect(textOf('calc-display')).toBe('135');
});
