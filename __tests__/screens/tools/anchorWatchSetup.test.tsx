import { act, screen } from '@testing-library/react-native';
import { createFakeLocation } from '../../../dev/standIns/fakeLocation';
import { computeDestination } from '../../../src/domain/geodesy/greatCircle';
import { SECOND_MS } from '../../../src/domain/time';
import { DEFAULT_UNITS } from '../../../src/domain/units/unitPreferences';
import { updatePreferences } from '../../../src/store/preferences/preferencesSlice';
import { offsetAnchor, openAnchorWatch, receiveFixes, typeText } from '../../support/anchorScreen';
import { advanceTime, pressButton, pressRadio } from '../../support/app';

test.each([
  [50, /±164 ft$/],
  [50.001, 'Accuracy is ±165 ft. Fixes worse than 164 ft are ignored.'],
])(
  'an accuracy of %d m is shown in feet on its side of the limit',
  async (accuracyM, expectedText) => {
    const app = await openAnchorWatch();
    await act(async () => app.store.dispatch(updatePreferences({ units: { depth: 'ft' } })));
    await receiveFixes(app, 0, { accuracyM });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

async function submitCable(cableText, bridgeToBowText, headingText) {
  typeText('Cable paid out', cableText);
  typeText('Bridge to bow', bridgeToBowText);
  if (headingText !== undefined) typeText('Ship’s heading (true)', headingText);
  await pressButton(/^Use this circle/);
}

describe('setting up', () => {
  test('is disabled without the location permission', async () => {
    await openAnchorWatch({ location: createFakeLocation('blocked') });
    expect(screen.getByText(/disabled without GPS/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Arm watch' })).toBeDisabled();
  });

  test('does not set the anchor at a weak fix', async () => {
    await receiveFixes(await openAnchorWatch(), 0, { accuracyM: 120 });
    expect(screen.getByText('Weak GPS')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Arm watch' })).toBeDisabled();
  });

  test('waits for a current fix', async () => {
    const app = await openAnchorWatch();
    await advanceTime(15 * SECOND_MS);
    expect(screen.getByText('Waiting for a current fix')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Arm watch' })).toBeDisabled();
    await receiveFixes(app, 0);
    expect(screen.getByRole('button', { name: 'Arm watch' })).toBeEnabled();
  });

  // 6 × 27.432 m of cable + 100 m to the bow
  test.each([
    ['Brought up', 265],
    ['Letting go', 100],
  ])('a circle from the cable, "%s", holds a full swing', async (stateName, expectedDistanceM) => {
    const { services, store } = await openAnchorWatch();
    await pressButton(/Radius from cable/);
    await pressRadio(stateName);
    await submitCable('6', '100', '٠٤٥');
    await pressButton('Arm watch');
    const { watch } = store.getState().anchor;
    expect(watch.radiusM).toBe(280);
    expect(screen.getByLabelText(`Distance to anchor: ${expectedDistanceM} m`)).toBeOnTheScreen();
    expect(screen.getByText(/^Anchor bears 045°/)).toBeOnTheScreen();

    await act(async () => {
      for (let swingDeg = 0; swingDeg < 360; swingDeg += 5) {
        services.location.emitFix(computeDestination(watch, 225 + swingDeg, 264.6));
      }
    });
    expect(services.alarm.state.isSounding).toBe(false);
  });

  test('a circle from the cable needs the heading', async () => {
    await openAnchorWatch();
    await pressButton(/Radius from cable/);
    await submitCable('6', '100', '');
    expect(screen.getByLabelText('Cable paid out')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Alarm circle of 50 m/)).toBeOnTheScreen();
  });

  test('an anchor that was let go stays there while the vessel falls back', async () => {
    const app = await openAnchorWatch();
    await offsetAnchor('270', '10');
    await receiveFixes(app, 30);
    expect(screen.getByLabelText('Distance to anchor: 40 m')).toBeOnTheScreen();
  });

  test.each(['ft', 'fathom'])('takes and shows feet if the depth unit is %s', async depth => {
    const app = await openAnchorWatch();
    const { store } = app;
    await act(async () =>
      store.dispatch(updatePreferences({ units: { ...DEFAULT_UNITS, depth } })),
    );
    await offsetAnchor('45', '100');
    await pressButton(/Radius from cable/);
    await pressRadio('Feet');
    await pressRadio('Already set');
    await submitCable('200', '30');
    await receiveFixes(app, 0);
    await pressButton('Arm watch');
    // 230 × 0.3048 m + 15 m
    expect(store.getState().anchor.watch.radiusM).toBe(86);
    expect(screen.getByLabelText(/^Alarm circle of 282 ft/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance to anchor: 100 ft')).toBeOnTheScreen();
    expect(screen.getByText(/±17 ft$/)).toBeOnTheScreen();
  });

  test('refuses a circle that does not contain the vessel', async () => {
    await openAnchorWatch();
    await offsetAnchor('45', '180');
    expect(screen.getByText(/Choose a radius larger/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Arm watch' })).toBeDisabled();
  });

  test('an invalid heading keeps the sheet open with its error', async () => {
    await openAnchorWatch();
    await offsetAnchor('400', '180');
    expect(screen.getByText(/0.*360/)).toBeOnTheScreen();
  });

  test('"Test alarm" plays the real alarm until it is silenced', async () => {
    const { services } = await openAnchorWatch();
    await pressButton('Test alarm');
    expect(services.alarm.state.isSounding).toBe(true);
    await pressButton('Silence alarm');
    expect(services.alarm.state.isSounding).toBe(false);
  });
});
