import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, openTab, pressButton, pressElement, pressRadio } from '../../support/app';

beforeEach(async () => {
  await launchApp();
  await openTab('Tools');
  await pressButton(/VHF directory/);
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
  await pressRadio('Mayday cards');
  expect(screen.getByText('MAYDAY, MAYDAY, MAYDAY')).toBeOnTheScreen();
});
