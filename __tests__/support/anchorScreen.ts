import { act, fireEvent, screen } from '@testing-library/react-native';
import { emitFixes } from './anchor';
import { launchApp, openTab, pressButton } from './app';

export async function receiveFixes({ services }, distanceM, options) {
  await act(async () => emitFixes(services, distanceM, options));
}

export async function openAnchorWatch(serviceOverrides) {
  const app = await launchApp(serviceOverrides);
  await openTab('Tools');
  await pressButton('Anchor watch');
  await receiveFixes(app, 0);
  return app;
}

/** Arms the watch at the default radius of 50 m. */
export async function launchArmedApp(serviceOverrides) {
  const app = await openAnchorWatch(serviceOverrides);
  await pressButton('Arm watch');
  return app;
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function offsetAnchor(headingText, distanceText) {
  await pressButton(/Anchor position/);
  typeText('Ship’s heading (true)', headingText);
  typeText('Distance to anchor', distanceText);
  await pressButton('Set anchor there');
}
