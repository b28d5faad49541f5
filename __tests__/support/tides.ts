import { fireEvent, screen } from '@testing-library/react-native';
import { openTab, pressElement } from './app';

/** A query by role and name takes seconds among the ports. */
export function pressText(text) {
  return pressElement(screen.getByText(text));
}

export async function openTidePorts() {
  await openTab('Tools');
  await pressText('Tide ports');
}

export async function openTide(portName) {
  await openTidePorts();
  fireEvent.changeText(screen.getByLabelText('Port or country'), portName);
  await pressText(portName);
}
