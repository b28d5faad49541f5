import { screen } from '@testing-library/react-native';
import { createFakeLocation } from '../../../../dev/standIns/fakeLocation';
import { launchApp, openTab, pressButton, pressRadio } from '../../../support/app';
import { getPortPosition, GULF_OF_OMAN, openSunAndMoon } from '../../../support/celestial';

test('gives the lit fraction of a young crescent to one decimal', async () => {
  await openSunAndMoon(getPortPosition('dubai'), '2027-01-08');

  expect(screen.getByText(/^0\.3% lit/)).toBeOnTheScreen();
});

test('states that Dubai has no moonrise on 28 January 2027', async () => {
  await openSunAndMoon(getPortPosition('dubai'), '2027-01-27');

  await pressButton('Next day');

  expect(screen.getByText('No moonrise on this date')).toBeOnTheScreen();
});

test.each([
  [78, /^Polar night/],
  [-78, /^Polar day/],
])('at latitude %d in January states %s', async (lat, expectedText) => {
  await openSunAndMoon({ lat, lon: 15 }, '2027-01-08');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows a port’s events in its daylight saving time', async () => {
  await openSunAndMoon(getPortPosition('dover'), '2027-03-28');

  expect(screen.getByLabelText(/^Meridian passage: 13:00/)).toBeOnTheScreen();
  expect(screen.getAllByText('Times in UTC+1')[0]).toBeOnTheScreen();
});

test('shows the events in a chosen ship’s time', async () => {
  await openSunAndMoon({ lat: 24.5, lon: 58.5 }, '2027-02-10');
  expect(screen.getByLabelText('Dusk: 18:21')).toBeOnTheScreen();

  await pressButton(/Time zone/);
  await pressRadio('UTC+3:30');

  expect(screen.getByLabelText('Dusk: 17:51')).toBeOnTheScreen();
});

test('keeps a chosen zone after its screen closes', async () => {
  await openSunAndMoon({ lat: 24.5, lon: 58.5 }, '2027-02-10');
  await pressButton(/Time zone/);
  await pressRadio('UTC+3:30');

  await pressButton('Back');
  await pressButton(/Sun & Moon/);

  expect(screen.getByLabelText('Dusk: 17:51')).toBeOnTheScreen();
});

test('asks for a position when location is blocked', async () => {
  await launchApp({ location: createFakeLocation('blocked') });
  await openTab('Tools');

  await pressButton(/Sun & Moon/);

  expect(screen.getByText('Choose a position')).toBeOnTheScreen();
});

test('refuses a date after the supported years', async () => {
  await openSunAndMoon(GULF_OF_OMAN, '2050-12-31');

  await pressButton('Next day');

  expect(screen.getByText('Choose a date from 1950 to 2050')).toBeOnTheScreen();
});
