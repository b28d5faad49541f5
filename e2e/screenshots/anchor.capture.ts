import { dragAnchor, openAnchorWatch } from '../anchor';
import { getShownText, pressButton } from '../app';
import { test } from '../fixtures';
import { captureScreen } from './captureScreen';

/** Falls back on the cable, then yaws while the wind backs. */
function simulateSwing() {
  const { location } = window.preview.services;
  const { lat, lon } = location.getReading();
  for (let index = 0; index < 240; index++) {
    location.updateReading({ lat, lon });
    const distanceM = Math.min(index * 2, 33 + 4 * Math.sin(index / 17));
    location.movePosition(175 - index / 4 + 20 * Math.sin(index / 11), distanceM);
    location.emitFix();
  }
}

test('anchor watch', async ({ page }) => {
  await openAnchorWatch(page);
  await getShownText(page, 'Ready to arm').waitFor();
  await captureScreen(page, 'anchor-setup');
  await pressButton(page, 'Arm watch');
  await page.evaluate(simulateSwing);
  await captureScreen(page, 'anchor-holding');
  await dragAnchor(page);
  await captureScreen(page, 'anchor-alarm');
  await pressButton(page, 'Silence alarm');
  await captureScreen(page, 'anchor-outside');
});

test('anchor watch set-up for a ship', async ({ page }) => {
  await openAnchorWatch(page);
  await pressButton(page, 'Anchor position');
  await page.getByRole('textbox', { name: 'heading' }).fill('045');
  await page.getByRole('textbox', { name: 'Distance to anchor' }).fill('180');
  await captureScreen(page, 'anchor-offset');
  await pressButton(page, 'Set anchor there');
  await pressButton(page, 'Radius from cable');
  await page.getByRole('textbox', { name: 'Cable paid out' }).fill('6');
  await page.getByRole('textbox', { name: 'Bridge to bow' }).fill('180');
  await captureScreen(page, 'anchor-cable');
  await pressButton(page, 'Use this radius');
  await pressButton(page, 'Test alarm');
  await captureScreen(page, 'anchor-test');
  await pressButton(page, 'Silence alarm');
  await page.evaluate(() => window.preview.services.location.setPermission('blocked'));
  await captureScreen(page, 'anchor-blocked');
});

test('anchor watch warnings', async ({ page }) => {
  await page.clock.install();
  await openAnchorWatch(page);
  await pressButton(page, 'Arm watch');
  await page.reload();
  await getShownText(page, 'Holding').waitFor();
  await page.evaluate(() => {
    const { alarm, location, notifications } = window.preview.services;
    location.updateReading({ accuracyM: 120 });
    alarm.state.volume = 0.2;
    notifications.state.permission = 'denied';
  });
  await getShownText(page, 'Weak GPS').waitFor();
  await captureScreen(page, 'anchor-warnings');
  await page.clock.fastForward('01:00');
  await captureScreen(page, 'anchor-position-lost');
});
