import { openApp, openTab, pressButton } from './app';

export function setGatewayMode(page, mode) {
  return page.evaluate(value => window.preview.services.gateway.setMode(value), mode);
}

export async function openInstruments(page) {
  await openApp(page);
  await openTab(page, 'Settings');
  await pressButton(page, 'Ship’s instruments');
}

/** The preview's gateway is in memory, so no address is contacted. */
export async function connectGateway(page) {
  await page.getByRole('textbox', { name: 'TCP address and port' }).fill('gateway.invalid');
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
}
