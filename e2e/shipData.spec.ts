import { getShownText, openTab, pressButton } from './app';
import { expect, test } from './fixtures';
import { connectGateway, openInstruments, setGatewayMode } from './shipData';

test("the tools follow the ship's GPS, and the phone's once the ship's is spoofed", async ({
  page,
}) => {
  await openInstruments(page);
  await connectGateway(page);
  await expect(getShownText(page, '470555000')).toBeVisible();
  await openTab(page, 'Tools');
  await pressButton(page, 'Sun & Moon');
  await expect(getShownText(page, 'Ship’s GPS')).toBeVisible();
  await setGatewayMode(page, 'GPS spoofed');
  await expect(getShownText(page, 'Phone GPS')).toBeVisible();
});
