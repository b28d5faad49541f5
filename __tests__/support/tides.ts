import { screen } from '@testing-library/react-native';
import { openTab, pressElement } from './app';

/** A query by role and name takes seconds among the ports or the week's rows. */
export function pressText(text) {
  return pressElement(screen.getByText(text));
}

export async function openTidePorts() {
  await openTab('Tools');
  await pressText('Tides');
}

export async function openTide(portName) {
  await openTidePorts();
  await pressText(portName);
}
