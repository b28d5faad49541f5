import { act, fireEvent, screen } from '@testing-library/react-native';
import { strToU8, zipSync } from 'fflate';
import { portCatalog } from '../../../src/catalog/ports';
import { createRange } from '../../../src/domain/arrays';
import { savePassage } from '../../../src/store/passages/passagesSlice';
import PASSAGES_V1 from '../../fixtures/storage/passages.v1.json';
import { launchApp, restartApp } from '../../support/app';
import {
  fillField,
  GULF_CSV,
  importCsv,
  changeDetail,
  saveCsv,
  importFile,
  openPlanner,
  pressLabel,
  typeWaypoint,
} from '../../support/passages';
import { pressText } from '../../support/tides';

const listShownNames = () =>
  screen.getAllByText(/^(Alpha|Bravo|Charlie|Delta)$/).map(text => text.children.join(''));

const getDraft = ({ store }) => Object.values(store.getState().passageDrafts)[0];

test('a speed of 41 kn blocks saving, with the error beside the field', async () => {
  const { store } = await importCsv(GULF_CSV);
  await changeDetail('Speed', '41');
  await pressText('Save passage');

  expect(screen.getByText('Enter a number between 0.5 and 40.')).toBeOnTheScreen();
  expect(store.getState().passages).toEqual({});
});

test('a latitude of 91 is refused beside the field', async () => {
  await importCsv(GULF_CSV);
  await typeWaypoint('91, 56', 'Delta');

  expect(screen.getByText('Latitude must be between −90 and 90.')).toBeOnTheScreen();
  expect(screen.queryByText('Delta')).toBeNull();
});

test('a waypoint moves up the route', async () => {
  await importCsv(GULF_CSV);
  await pressLabel('Move Charlie up');

  expect(listShownNames()).toEqual(['Alpha', 'Charlie', 'Bravo']);
});

test('renaming and renumbering a waypoint keeps its exact position', async () => {
  const { store } = await importCsv(`${GULF_CSV}\n,27.123456,51.654321`);
  await pressText('Waypoint 4');
  fillField('Waypoint name', 'Delta');
  fillField('Number in the route', '2');
  await pressText('Update waypoint');

  const [draft] = Object.values(store.getState().passageDrafts);
  expect(draft.waypoints[1]).toEqual({ name: 'Delta', lat: 27.123456, lon: 51.654321 });
});

test('undo restores deleted waypoints in their order', async () => {
  await importCsv(GULF_CSV);
  await pressLabel('Delete Bravo');
  await pressLabel('Delete Alpha');
  expect(listShownNames()).toEqual(['Charlie']);

  await pressLabel('Undo');
  await pressLabel('Undo');

  expect(listShownNames()).toEqual(['Alpha', 'Bravo', 'Charlie']);
});

test('an unsaved, invalid edit survives leaving and a killed app', async () => {
  const app = await importCsv(GULF_CSV);
  await changeDetail('Speed', '99');
  await pressLabel('Back');

  await restartApp(app);
  await openPlanner();
  await pressText('Unsaved changes');
  await pressText('Name, speed and limits');

  expect(screen.getByLabelText('Speed')).toHaveDisplayValue('99');
});

test('discarding changes returns to the saved passage', async () => {
  await saveCsv(GULF_CSV);
  await changeDetail('Speed', '20');
  await pressText('Discard');
  await pressText('Discard changes');

  expect(screen.getByText('Time at 12 kn')).toBeOnTheScreen();
});

test('a passage is deleted after confirmation', async () => {
  await saveCsv(GULF_CSV);
  await pressText('Delete passage');
  await pressText('Delete');

  expect(screen.getByText('No passages yet')).toBeOnTheScreen();
});

test('an invalid row is named, and nothing is imported', async () => {
  await importCsv(`${GULF_CSV}\nDelta,27,181`);

  expect(screen.getByText('Row 5')).toBeOnTheScreen();
  expect(screen.getByText('Longitude must be between −180 and 180.')).toBeOnTheScreen();
  expect(screen.getByText('No passages yet')).toBeOnTheScreen();
});

test('a failed export is reported', async () => {
  const { services } = await saveCsv(GULF_CSV);
  services.files.shareTextFile.mockRejectedValue(new Error('No space left on device'));
  await pressText('Export');
  await pressText('CSV');

  expect(screen.getByText('Could not share the file. Try again.')).toBeOnTheScreen();
});

test('a leg switched to a great circle is shorter, also after a restart', async () => {
  const app = await importCsv('Name,Lat,Lon\nAlpha,35,141\nBravo,37.7,-123');
  expect(screen.getByLabelText(/^Distance: 4,?641 NM/)).toBeOnTheScreen();
  await pressText('Bravo');
  await pressText('Great circle');
  await pressText('Update waypoint');
  await pressText('Save passage');

  await restartApp(app);
  await openPlanner();
  await pressText('Northbound');

  expect(screen.getByLabelText(/^Distance: 4,?414 NM/)).toBeOnTheScreen();
});

test('a leg’s speed and a stay change the arrival', async () => {
  await importCsv('Name,Lat,Lon\nAlpha,0,0\nBravo,0,1\nCharlie,0,2');
  await pressText('Bravo');
  fillField('Speed on the leg', '6');
  fillField('Stay here, in hours', '2');
  await pressText('Update waypoint');

  expect(screen.getByLabelText('Time: 17 h')).toBeOnTheScreen();
});

test('a step along the strip sets the departure, and undo returns to the saved passage', async () => {
  const app = await saveCsv(GULF_CSV);
  const getStrip = () => screen.getByRole('adjustable', { name: 'Departure' });
  const initialText = getStrip().props['aria-valuetext'];
  fireEvent(getStrip(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  const [expectedTime] = getStrip().props['aria-valuetext'].split(': ');
  expect(initialText).not.toContain(expectedTime);
  expect(screen.getByText(new RegExp(`^Departs ${expectedTime}`))).toBeOnTheScreen();

  await pressLabel('Undo');

  expect(getDraft(app)).toBeUndefined();
});

test('a departure last year is shown with its year, as past', async () => {
  await importCsv(`<route><waypoints>
    <waypoint id="1"><position lat="26" lon="53"/></waypoint>
    <waypoint id="2"><position lat="27" lon="52"/></waypoint>
  </waypoints><schedule><manual>
    <scheduleElement waypointId="1" etd="2026-01-09T08:00:00Z"/>
  </manual></schedule></route>`);

  expect(screen.getByText('The departure is in the past')).toBeOnTheScreen();
  expect(screen.getByText(/^Departs 9 Jan 2026/)).toBeOnTheScreen();
  expect(screen.queryByText('No forecast for this leg')).toBeNull();
});

test('a picked port is added at sea', async () => {
  const app = await importCsv('Name,Lat,Lon\nAlpha,25.35,55.1');
  await pressLabel('Pick a port');
  await pressText(/^Dubai/);

  expect(getDraft(app).waypoints[1]).toMatchObject({ lat: 25.3, lon: 55.245 });
});

test('an archive with two routes offers a choice', async () => {
  const createPath = name =>
    `<Placemark><name>${name}</name><LineString><coordinates>53,26 52,27</coordinates></LineString></Placemark>`;
  const bytes = zipSync({
    'doc.kml': strToU8(`<kml>${createPath('Out')}${createPath('Home')}</kml>`),
  });
  const app = await launchApp();
  await importFile(app, { name: 'routes.kmz', bytes });

  await pressText('Home');

  expect(getDraft(app).name).toBe('Home');
});

test('an import’s warning is still shown on reopening', async () => {
  await importCsv('26.5,53.5\n27.5,52.5');
  await pressLabel('Back');
  await pressText('Northbound');

  expect(screen.getByText('Check the imported route')).toBeOnTheScreen();
});

test('a keystroke in the name does not render the waypoints again', async () => {
  await importCsv(GULF_CSV);
  await pressText('Name, speed and limits');
  fillField('Passage name', 'M');
  const rowProps = screen.getByText('Alpha').props;

  fillField('Passage name', 'Mu');

  expect(screen.getByText('Alpha').props).toBe(rowProps);
});

test('the list mounts only the first of 200 passages', async () => {
  const { store } = await launchApp();
  const [{ data: passage }] = Object.values(PASSAGES_V1);
  act(() =>
    createRange(200).forEach(index =>
      store.dispatch(savePassage({ ...passage, id: String(index) })),
    ),
  );

  await openPlanner();

  expect(screen.getAllByText(passage.name).length).toBeLessThan(15);
});

describe('a waypoint at a port’s own position', () => {
  const { lat, lon } = portCatalog.getById('dubai');
  const csv = `Name,Lat,Lon\nAlpha,${lat},${lon}\nBravo,25.35,55.1`;

  test('says how far land is not checked', async () => {
    await importCsv(csv);

    expect(screen.getByText(/^Land is not checked within \d\.\d NM of Alpha/)).toBeOnTheScreen();
  });

  test('can be moved to the port’s approach', async () => {
    const app = await importCsv(csv);
    await pressText('Move it out to sea');

    expect(getDraft(app).waypoints[0]).toEqual({ name: 'Alpha', lat: 25.3, lon: 55.245 });
    expect(screen.queryByText(/^Land is not checked/)).toBeNull();
  });
});
