import { fireEvent, screen } from '@testing-library/react-native';
import { ShapeCanvas } from '../../src/components/diagrams/ShapeCanvas';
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

/** Returns the kind of each light that the canvases draw, in alphabetical order. */
export function listDrawnLights() {
  return screen
    .UNSAFE_getAllByType(ShapeCanvas)
    .flatMap(canvas => canvas.props.shapes)
    .filter(shape => LAMP_TEST_ID_PREFIX.test(shape.testID))
    .map(lamp => lamp.testID.replace(LAMP_TEST_ID_PREFIX, ''))
    .sort();
}
