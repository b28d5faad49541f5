import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeLocation } from '../../../dev/standIns/fakeLocation';
import { launchApp, pressButton, pressRadio, restartApp } from '../../support/app';
import { openTide, openTidePorts } from '../../support/tides';

test("a port's row gives its present height, and marks a model estimate", async () => {
  await launchApp();
  await openTidePorts();

  expect(screen.getByText(/^46 ports/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Abu Dhabi/ })).toHaveTextContent(
    /Model estimate\d\.\d\d m$/,
  );
});

test.each([
  ['ابو ظبي', 'Abu Dhabi'],
  ['fujairah uae', 'Fujairah'],
  ['Port of Jabal Ali', 'Jebel Ali'],
])('a search for "%s" finds only %s', async (query, expectedName) => {
  await launchApp();
  await openTidePorts();

  fireEvent.changeText(screen.getByRole('searchbox'), query);

  expect(screen.getByText(/^1 port/)).toBeOnTheScreen();
  expect(screen.getByText(expectedName)).toBeOnTheScreen();
});

test('a region narrows the list', async () => {
  await launchApp();
  await openTidePorts();

  await pressButton(/Region/);
  await pressRadio('Denmark');

  expect(screen.getByText(/^4 ports/)).toBeOnTheScreen();
});

test('the nearest ports are listed with their distance', async () => {
  const { services } = await launchApp();
  await openTidePorts();

  act(() => services.location.emitFix({ lat: 26.4, lon: 50.6 }));

  expect(screen.getAllByRole('button', { name: /\d NM/ })[0]).toHaveTextContent(
    /^Mina Salman.*10 NM/,
  );
});

test('location is offered only after the user asks for the nearest ports', async () => {
  await launchApp({ location: createFakeLocation('denied') });
  await openTidePorts();
  expect(screen.queryByText('Use my location')).toBeNull();

  await pressButton('Find the nearest ports');

  expect(screen.getByText('Use my location')).toBeOnTheScreen();
});

test('a favourite survives a restart', async () => {
  const app = await launchApp();
  await openTide('Muscat');
  await pressButton('Add to favourites');

  await restartApp(app);
  await openTidePorts();

  expect(screen.getByText('Favourites')).toBeOnTheScreen();
  expect(screen.getAllByText('Muscat')[0]).toBeOnTheScreen();
});
