import { openApp, openTab, pressButton } from './app';

export async function openAnchorWatch(page) {
  await openApp(page);
  await openTab(page, 'Tools');
  await pressButton(page, 'Anchor watch');
}

export async function dragAnchor(page) {
  await page.evaluate(() => window.preview.services.location.movePosition(135, 80));
  await page.getByRole('heading', { name: 'Anchor dragging' }).waitFor();
}
