import { act, fireEvent, screen } from '@testing-library/react-native';
import { portCatalog } from '../../src/catalog/ports';
import { chooseManualPosition } from '../../src/store/position/positionChoiceSlice';
import { launchApp, openTab, pressButton } from './app';

export const GULF_OF_OMAN = { lat: 24 + 40 / 60, lon: 58 + 20 / 60 };

export function getPortPosition(portId) {
  const { lat, lon } = portCatalog.getById(portId);
  return { lat, lon, portId };
}

export async function openSunAndMoon(position, date) {
  jest.setSystemTime(Date.parse(`${date}T08:00Z`));
  const { store } = await launchApp();
  act(() => store.dispatch(chooseManualPosition(position)));
  await openTab('Tools');
  await pressButton(/Sun & Moon/);
  return store;
}

export async function openSkyTool(name) {
  const store = await openSunAndMoon(GULF_OF_OMAN, '2027-02-10');
  await pressButton(name);
  return store;
}

export function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel))
    fireEvent.changeText(screen.getByLabelText(label), text);
}

export const SUN_SIGHT = {
  'Time (UT)': '052436',
  Degrees: '31',
  Minutes: '٥٣٫٨',
  'Index error': '1,5',
  'Height of eye': '24',
};

export async function openSightForm() {
  const store = await openSkyTool('Star sights');
  await pressButton('Add a sight');
  return store;
}

export async function plotAndOpenWorking() {
  await pressButton('Plot the sight');
  await pressButton(/Ho \d/);
}
