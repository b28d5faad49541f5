import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  launchApp,
  openTab,
  pressButton,
  pressElement,
  pressRadio,
  restartApp,
} from '../../support/app';

let app;

async function openDirectory() {
  await openTab('Tools');
  await pressButton(/VHF directory/);
}

beforeEach(async () => {
  app = await launchApp();
  await openDirectory();
});

function typeQuery(query) {
  fireEvent.changeText(screen.getByLabelText('Name or channel'), query);
}

test('a station shows its channel, source and date', () => {
  typeQuery('جبل علي');
  expect(screen.getByLabelText('Channel 69')).toBeOnTheScreen();
  expect(screen.getByText('Source: allaboutshipping.co.uk, 2013')).toBeOnTheScreen();
});

test('the details say what kind of source it is', async () => {
  await pressButton(/Saqr Port Control/);
  expect(screen.getByText('The authority’s own text')).toBeOnTheScreen();
});

test('a search that is empty in one region offers all regions', async () => {
  await pressElement(screen.getByRole('checkbox', { name: 'Denmark' }));
  typeQuery('Salalah');
  await pressButton('Search all regions');
  expect(screen.getByText('Salalah Port Control')).toBeOnTheScreen();
});

test('the standard channels say that channel 70 carries no speech', async () => {
  await pressRadio('Channels');
  expect(screen.getByText(/Never speak on it/)).toBeOnTheScreen();
});

test('the call cards open on Mayday', async () => {
  await pressRadio('Radio calls');
  expect(screen.getByText('MAYDAY, MAYDAY, MAYDAY')).toBeOnTheScreen();
});

test('the query survives a change of section', async () => {
  typeQuery('Salalah');

  await pressRadio('Channels');
  await pressRadio('Stations');

  expect(screen.getByLabelText('Name or channel')).toHaveDisplayValue('Salalah');
});

test('with a position, the nearest station is first', async () => {
  await act(async () => app.services.location.emitFix({ lat: 16.935, lon: 54.18 }));

  expect(screen.getAllByRole('button', { name: /Source:/ })[0]).toHaveTextContent(
    /^Salalah.*10 NM/,
  );
});

test("an added station is marked as the user's, and survives a restart", async () => {
  typeQuery('Fujairah');
  await pressButton('Add this station');
  fireEvent.changeText(screen.getByLabelText('VHF channels'), 'ch ٦');
  await pressButton('Save the station');

  await restartApp(app);
  await openDirectory();
  typeQuery('Fujairah');

  expect(screen.getByLabelText('Channel 06')).toBeOnTheScreen();
  expect(screen.getByText(/^Added by you/)).toBeOnTheScreen();
});

test('an added station is listed, although the earlier search would hide it', async () => {
  typeQuery('Salalah');
  await pressButton('Add a station');
  fireEvent.changeText(screen.getByLabelText('Port or station'), 'Training berth');
  fireEvent.changeText(screen.getByLabelText('VHF channels'), '14');
  await pressButton('Save the station');

  expect(screen.getByRole('button', { name: /Training berth/ })).toBeOnTheScreen();
});

test('a correction replaces the listed channel until it is removed', async () => {
  typeQuery('Jebel Ali');
  await pressButton(/Jebel Ali Port Control/);
  await pressButton('Correct this station');
  fireEvent.changeText(screen.getByLabelText('VHF channels'), '11');
  await pressButton('Save the station');
  expect(screen.queryByLabelText('Channel 69')).toBeNull();

  await pressButton(/Corrected by you/);
  await pressButton('Correct this station');
  await pressButton('Remove your correction');
  await pressButton('Remove');

  expect(screen.getByLabelText('Channel 69')).toBeOnTheScreen();
});
