import { act, screen } from '@testing-library/react-native';
import { createFakeLocation } from '../../../dev/standIns/fakeLocation';
import { launchApp, openTab, pressButton, restartApp } from '../../support/app';

async function openToolsAt(position) {
  const { services } = await launchApp();
  await openTab('Tools');
  act(() => services.location.emitFix(position));
}

test('the purpose notice stays dismissed after a restart', async () => {
  const app = await launchApp();
  await openTab('Tools');
  expect(screen.getByText('Study and cross-check aids')).toBeOnTheScreen();
  await pressButton('Understood');

  await restartApp(app);
  await openTab('Tools');

  expect(screen.queryByText('Study and cross-check aids')).toBeNull();
});

test("near a port, the header gives its high water and the sunset in the port's time", async () => {
  await openToolsAt({ lat: 25.27, lon: 55.3 });

  expect(screen.getByText('25°16.2′N 055°18.0′E')).toBeOnTheScreen();
  expect(screen.getByText('Dubai (Port Rashid) · Model estimate · UTC+4')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Next high water: \d\d:\d\d$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sunset: 17:45')).toBeOnTheScreen();
});

test('in mid-ocean, the header gives no high water and uses zone time', async () => {
  await openToolsAt({ lat: 0, lon: -30 });

  expect(screen.getByLabelText('Next high water: —')).toBeOnTheScreen();
  expect(screen.getByText('No tide port nearby · UTC−2')).toBeOnTheScreen();
});

test('without the location permission, a port fills the header and nothing prompts', async () => {
  const location = createFakeLocation('denied');
  const requestPermission = jest.spyOn(location, 'requestPermission');
  await launchApp({ location });
  await openTab('Tools');

  await pressButton('Choose a port');
  await pressButton(/^Muscat/);

  expect(screen.getByText('Muscat · UTC+4')).toBeOnTheScreen();
  expect(requestPermission).not.toHaveBeenCalled();
});
