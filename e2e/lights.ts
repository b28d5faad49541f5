import { pressButton } from './app';

/** Opens a vessel's lights from the Study tab. */
export async function openVessel(page, name) {
  await pressButton(page, /^Lights/);
  await page.getByRole('searchbox').fill(name);
  await pressButton(page, name);
}
