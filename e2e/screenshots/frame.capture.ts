import { openApp, pressButton } from '../app';
import { test } from '../fixtures';
import { PICTURE_SCREENS } from '../frame';
import { captureScreen } from './captureScreen';

test('tab root and list', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'frame-home');
  await pressButton(page, /^Lights/);
  await captureScreen(page, 'frame-list');
});

for (const { name, open, pictureName } of PICTURE_SCREENS) {
  test(name, async ({ page }) => {
    await open(page);
    await page.getByLabel(pictureName).last().waitFor();
    await captureScreen(page, `frame-${name}`);
  });
}
