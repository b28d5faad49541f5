import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, pressButton } from './app';

const LAMP_TEST_ID_PREFIX = /^lamp-/;

export async function searchVessels(query) {
  const app = await launchApp();
  await pressButton(/^Lights/);
  fireEvent.changeText(screen.getByLabelText('Vessel or light'), query);
  return app;
}

export async function openVessel(name) {
  const app = await searchVessels(name);
  await pressButton(name);
  return app;
}

export function setBearing(bearingDeg) {
  fireEvent(screen.getByLabelText('Your bearing from her bow'), 'valueChange', bearingDeg);
}

/** Returns the kind of each light that the scene draws, in alphabetical order. */
export function listDrawnLights() {
  return screen
    .queryAllByTestId(LAMP_TEST_ID_PREFIX)
    .map(lamp => lamp.props.testID.replace(LAMP_TEST_ID_PREFIX, ''))
    .sort();
}
