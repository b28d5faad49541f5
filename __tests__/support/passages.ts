import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, launchApp, openTab, pressElement } from './app';
import { pressText } from './tides';

export const GULF_CSV = 'Name,Lat,Lon\nAlpha,26,53\nBravo,26.5,52.5\nCharlie,27,52';

export async function openPlanner() {
  await openTab('Tools');
  await pressText('Voyage planner');
}

export function pressLabel(label) {
  return pressElement(screen.getByLabelText(label));
}

/** `file` has a name, and a text or the bytes of an archive. */
export async function importFile({ services }, file) {
  services.files.pickTextOrZipFile.mockResolvedValue({ ok: true, value: file });
  await openPlanner();
  await pressText('Import a route file');
  // The editor checks for land after it has mounted.
  await advanceTime(0);
}

export function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function typeWaypoint(position, name = '') {
  await pressLabel('Type a position');
  fillField('Position', position);
  fillField('Waypoint name', name);
  await pressText('Add waypoint');
}

export async function importCsv(text, serviceOverrides) {
  const app = await launchApp(serviceOverrides);
  await importFile(app, { name: 'Northbound.csv', text });
  return app;
}

export async function changeDetail(label, text) {
  await pressText('Name, speed and limits');
  fillField(label, text);
  await pressText('Done');
}

export async function saveCsv(text, serviceOverrides) {
  const app = await importCsv(text, serviceOverrides);
  await pressText('Save passage');
  return app;
}
