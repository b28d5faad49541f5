import { openApp, openTab, pressButton } from './app';

/** Opens the Tools tab at 11:30 Gulf time on 8 January 2027. */
export async function openTools(page) {
  await page.clock.setSystemTime(new Date('2027-01-08T07:30Z'));
  await openApp(page);
  await openTab(page, 'Tools');
}

/** Opens a port from the list of ports. */
export async function openPort(page, portName) {
  await page.getByRole('searchbox').fill(portName);
  await pressButton(page, portName);
}

export function getTideCurve(page) {
  return page.getByRole('slider', { name: /Tide curve|منحنى المد/ });
}
