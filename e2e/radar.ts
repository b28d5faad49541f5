import { getShownText, openTab, pressButton } from './app';
import { connectGateway, openInstruments } from './shipData';

/** `name` matches the scope's description, which has its orientation, range and target count. */
export function getScope(page, name) {
  return page.getByRole('img', { name });
}

/** Opens the radar as at sea: connected to the ship's instruments, with no internet. */
export async function openRadarAboard(page) {
  await openInstruments(page);
  await connectGateway(page);
  await pressButton(page, 'Back');
  await page.evaluate(() => window.preview.services.network.setConnected(false));
  await openTab(page, 'Tools');
  await pressButton(page, 'GPS radar');
  await getShownText(page, 'Ship’s AIS').waitFor();
}
