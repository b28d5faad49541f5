import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeLocation } from '../../../dev/standIns/fakeLocation';
import { FIX_TIMEOUT_MS } from '../../../src/services/location/startFixWatch';
import {
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  pressRadio,
  restartApp,
} from '../../support/app';

async function openSunAndMoon() {
  await openTab('Tools');
  await pressButton(/Sun & Moon/);
}

async function launchWithLocation(location) {
  const app = await launchApp({ location });
  await openSunAndMoon();
  return app;
}

async function submitPosition(text) {
  await pressButton('Enter a position');
  fireEvent.changeText(screen.getByLabelText('Latitude and longitude'), text);
  await pressButton('Use this position');
}

test('the system prompt is shown only after the pre-prompt is confirmed', async () => {
  const location = createFakeLocation('denied');
  const requestSpy = jest.spyOn(location, 'requestPermission');
  await launchWithLocation(location);
  await pressButton('Use my location');
  expect(requestSpy).not.toHaveBeenCalled();
  await pressButton('Continue');
  expect(screen.getByText('Searching for GPS')).toBeOnTheScreen();
});

test('a position with 60 minutes is refused beside the field', async () => {
  await launchWithLocation(createFakeLocation('blocked'));
  await submitPosition("26°60.0'N 056°15.0'E");
  expect(screen.getByText('Minutes and seconds must be less than 60.')).toBeOnTheScreen();
});

test('a typed position is remembered after a restart', async () => {
  const app = await launchWithLocation(createFakeLocation('blocked'));
  await submitPosition('26.575, 56.25');
  await restartApp(app);
  await openSunAndMoon();
  expect(screen.getByText('26°34.5′N 056°15.0′E')).toBeOnTheScreen();
});

test('a position that is no longer current is labelled as the last fix', async () => {
  const location = createFakeLocation();
  await launchWithLocation(location);
  await act(async () => location.emitFix());
  await advanceTime(FIX_TIMEOUT_MS);
  expect(screen.getByText(/^Last fix 20\ss ago/)).toBeOnTheScreen();
});

test('the age of a fix that was lost at once is worded without a number', async () => {
  const location = createFakeLocation();
  await launchWithLocation(location);
  await act(async () => location.emitFix());
  await pressButton('Back');
  await openTab('Study');
  await openSunAndMoon();
  expect(screen.getByText(/^Last fix moments ago/)).toBeOnTheScreen();
});

test('the receiver stops when the screen loses focus', async () => {
  const location = createFakeLocation();
  await launchWithLocation(location);
  expect(location.isWatching()).toBe(true);
  await openTab('Study');
  expect(location.isWatching()).toBe(false);
});

test("the position sheet's ports do not name the source of their tides", async () => {
  await launchWithLocation(createFakeLocation('blocked'));
  await pressButton('Enter a position');
  await pressRadio('Port');
  expect(screen.getByText('Jebel Ali')).toBeOnTheScreen();
  expect(screen.queryAllByText(/Model estimate/)).toHaveLength(0);
});

test('a position typed without location gives way to the first fix', async () => {
  const location = createFakeLocation('blocked');
  await launchWithLocation(location);
  await submitPosition('25.27, 55.27');
  await act(async () => location.setPermission('granted'));
  act(() => location.emitFix({ lat: 25.2, lon: 56.5 }));
  expect(screen.getByText('25°12.0′N 056°30.0′E')).toBeOnTheScreen();
});
