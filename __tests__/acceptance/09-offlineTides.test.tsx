import { screen } from '@testing-library/react-native';
import { createFakeNetwork } from '../../dev/standIns/fakeNetwork';
import { launchApp, pressButton } from '../support/app';
import { openTide } from '../support/tides';

test('in airplane mode, a port shows its curve and its working', async () => {
  const network = createFakeNetwork();
  network.setConnected(false);
  const { services } = await launchApp({ network });

  await openTide('Muscat');
  await pressButton(/Show working/);

  expect(screen.getByRole('adjustable', { name: /Tide curve.*High water at/ })).toBeOnTheScreen();
  expect(screen.getByRole('listitem', { name: /^M2/ })).toBeOnTheScreen();
  expect(services.server.fetch).not.toHaveBeenCalled();
});
