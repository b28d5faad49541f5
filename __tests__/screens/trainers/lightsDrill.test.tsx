import { screen } from '@testing-library/react-native';
import { vesselCatalog } from '../../../src/catalog/vessels';
import { hasMergedLamps } from '../../../src/components/lights/hasMergedLamps';
import { isNearSectorLimit, listVesselViews } from '../../../src/domain/lights/vesselView';
import { launchApp, openTab, pressButton, pressElement } from '../../support/app';

async function openDrill() {
  const app = await launchApp();
  await openTab('Quiz');
  await pressButton(/^Lights drill/);
  return app;
}

function chooseFirstOption() {
  return pressElement(screen.getAllByRole('radio')[0]);
}

test('every vessel has a view that the drill can ask', () => {
  const isAskable = view => !isNearSectorLimit(view) && !hasMergedLamps(view);
  const omittedVessels = vesselCatalog
    .listAll()
    .filter(vessel => !listVesselViews(vessel).some(isAskable));
  expect(omittedVessels.map(({ id }) => id)).toEqual([]);
});

test('the hull appears only after the answer', async () => {
  await openDrill();
  expect(screen.queryByTestId('revealed-hull')).toBeNull();

  await chooseFirstOption();

  expect(screen.getByTestId('revealed-hull')).toBeOnTheScreen();
});

test('an answer is recorded at once, apart from quiz accuracy', async () => {
  const { store } = await openDrill();

  await chooseFirstOption();

  expect(store.getState().trainerStats.lights.totalCount).toBe(1);
  expect(store.getState().questionStats).toEqual({});
});

test('closing the drill scores only the answered rounds', async () => {
  await openDrill();
  await chooseFirstOption();
  await pressButton('Next question');

  await pressButton('Close');

  expect(screen.getByText(/^[01] of 1$/)).toBeOnTheScreen();
});
