import { act, fireEvent, screen } from '@testing-library/react-native';
import { SECOND_MS } from '../../../src/domain/time';
import { advanceTime, launchApp, openTab, pressButton, pressRadio } from '../../support/app';

async function openJammedScan() {
  const { services } = await launchApp();
  await openTab('Tools');
  await pressButton(/GNSS scan/);
  act(() => services.location.emitFix({ sogKn: 12, cogDeg: 0 }));
  services.satellites.setMode('jammed');
  await advanceTime(30 * SECOND_MS);
  return services;
}

test('jamming is named with its evidence and the age of the last fix', async () => {
  await openJammedScan();
  expect(screen.getByText('Possible jamming')).toBeOnTheScreen();
  expect(screen.getByText('None of the 29 satellites in view is used.')).toBeOnTheScreen();
  expect(screen.getByText('Last fix 30 s ago')).toBeOnTheScreen();
});

test('the shared log has the evidence and the last good fix', async () => {
  const { files } = await openJammedScan();
  await pressButton(/Interference log/);
  await pressButton('Share the log');
  expect(files.shareText).toHaveBeenCalledWith(
    expect.stringContaining('in view is used.\nLast good fix 25°21.000′N 055°06.000′E'),
  );
});

test('dead reckoning starts from the last good fix with its course and speed', async () => {
  await openJammedScan();
  await pressButton('Use dead reckoning');
  await pressButton('Start dead reckoning');
  await pressButton('Back');
  expect(screen.getByText('25°21.1′N 055°06.0′E')).toBeOnTheScreen();
  expect(screen.getByText('DR ±0.1 NM')).toBeOnTheScreen();
});

test('a typed fix that GPS contradicts lasts until the user returns to GPS', async () => {
  const { location } = await openJammedScan();
  await pressButton('Use dead reckoning');
  await pressRadio('Typed fix');
  fireEvent.changeText(screen.getByLabelText('Position now'), '25 31 N 55 06 E');
  fireEvent.changeText(screen.getByLabelText('Speed over ground'), '0');
  await pressButton('Start dead reckoning');
  act(() => location.emitFix());
  await pressButton('Return to GPS');
  expect(screen.getByText('The DR was 10.00 NM out')).toBeOnTheScreen();
  expect(screen.getByText(/the fix bore 180° from the DR position/)).toBeOnTheScreen();
});

test('a DR that the returning fix confirms is given its time and no error bearing', async () => {
  const { location } = await openJammedScan();
  await pressButton('Use dead reckoning');
  await pressRadio('Typed fix');
  fireEvent.changeText(screen.getByLabelText('Position now'), '25 21 N 55 06 E');
  fireEvent.changeText(screen.getByLabelText('Speed over ground'), '0');
  await pressButton('Start dead reckoning');
  act(() => location.emitFix());
  expect(screen.getByText('The DR agreed with the fix')).toBeOnTheScreen();
  expect(screen.getByText(/^At \d\d:\d\d, after .+ of reckoning\.$/)).toBeOnTheScreen();
});
