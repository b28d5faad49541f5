import { act, screen } from '@testing-library/react-native';
import { createFakeStorage } from '../../dev/standIns/fakeStorage';
import { DAY_MS } from '../../src/domain/time';
import { startRandomPlot } from '../../src/store/plotting/playPlot';
import PASSAGE_DRAFT_V1 from '../fixtures/storage/passageDrafts.v1.json';
import PLOTTING_V1 from '../fixtures/storage/plotting.v1.json';
import {
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  pressRadio,
  restartApp,
} from '../support/app';
import { fillField, openPlanner, pressLabel } from '../support/passages';
import { pressText } from '../support/tides';

function launchWithFixture(fixture) {
  const entries = Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]);
  return launchApp({ storage: createFakeStorage(Object.fromEntries(entries)) });
}

async function openUnsavedPassage() {
  await openPlanner();
  await pressText('Unsaved changes');
}

async function openSight() {
  await openTab('Tools');
  await pressButton('Star sights');
  await pressButton('Add a sight');
}

async function openPlotting() {
  await openTab('Quiz');
  await pressButton(/^Radar plotting/);
}

describe('a passage', () => {
  test('opens with the texts of a version 1 draft', async () => {
    await launchWithFixture(PASSAGE_DRAFT_V1);

    await openUnsavedPassage();
    await pressText('Name, speed and limits');

    expect(screen.getByLabelText('Speed')).toHaveDisplayValue('١٢٫٥');
  });

  test('stores only the changed text on a keystroke', async () => {
    const { services } = await launchWithFixture(PASSAGE_DRAFT_V1);
    await openUnsavedPassage();
    await pressText('Name, speed and limits');
    const setMany = jest.spyOn(services.storage, 'setMany');

    fillField('Speed', '14');
    await advanceTime(0);

    const storedTexts = setMany.mock.calls.flatMap(([texts]) => Object.values(texts));
    expect(storedTexts.map(text => JSON.parse(text).data)).toEqual([
      { speedKn: '14', 'speedKn.unit': 'kn' },
    ]);
  });

  test('keeps a half-typed waypoint through a restart, even as its only change', async () => {
    const app = await launchApp();
    await openPlanner();
    await pressText('New passage');
    await pressLabel('Type a position');
    fillField('Position', '26 34.5 N');
    await advanceTime(0);

    await restartApp(app);
    await openUnsavedPassage();
    await pressLabel('Type a position');

    expect(screen.getByLabelText('Position')).toHaveDisplayValue('26 34.5 N');
  });

  test('leaves no draft behind when it is discarded', async () => {
    const { store } = await launchWithFixture(PASSAGE_DRAFT_V1);
    await openUnsavedPassage();
    await pressText('Name, speed and limits');
    fillField('Speed', '14');
    await pressText('Done');

    await pressText('Discard');
    await pressText('Discard changes');

    expect([store.getState().drafts, store.getState().passageDrafts]).toEqual([{}, {}]);
  });
});

describe('a plot', () => {
  test('opens with the answers of a version 1 draft', async () => {
    await launchWithFixture(PLOTTING_V1);

    await openPlotting();

    expect(screen.getByLabelText('CPA')).toHaveDisplayValue('0.5');
    await pressRadio('Triangle');
    expect(screen.getByRole('radio', { name: 'Red' })).toBeChecked();
  });

  test('does not pass its answers to the next problem', async () => {
    const { store } = await launchWithFixture(PLOTTING_V1);
    await openPlotting();
    fillField('CPA', '0.7');

    act(() => store.dispatch(startRandomPlot()));

    expect(screen.getByLabelText('CPA')).toHaveDisplayValue('');
  });
});

describe('a sight that is reopened on the next day', () => {
  beforeEach(async () => {
    const app = await launchApp();
    await openSight();
    fillField('Time (UT)', '052436');
    await advanceTime(0);
    jest.setSystemTime(Date.now() + DAY_MS);
    await restartApp(app);
    await openSight();
  });

  test('has its typed time', () => {
    expect(screen.getByLabelText('Time (UT)')).toHaveDisplayValue('052436');
  });

  test('warns that its date is not today’s', () => {
    expect(screen.getByText('This is not today’s date in UT.')).toBeOnTheScreen();
  });
});
