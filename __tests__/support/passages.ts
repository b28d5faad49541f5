import { fireEvent, screen } from '@testing-library/react-native';
import { openTab } from './app';
import { pressText } from './tides';

export async function openPlanner() {
  await openTab('Tools');
  await pressText('Voyage planner');
}

export function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function typeWaypoint(position, name = '') {
  await pressText('Type a position');
  fillField('Position', position);
  fillField('Waypoint name', name);
  await pressText('Add waypoint');
}
