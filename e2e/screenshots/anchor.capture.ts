import { dragAnchor, openAnchorWatch } from '../anchor';
import { getShownText, pressButton } from '../app';
import { test } from '../fixtures';
import { captureScreen } from './captureScreen';

/** Falls back on the cable, then yaws for 3 hours while the wind veers. */
function simulateSwing() {
  const { services, store } = window.preview;
  const { lat, lon } = services.location.getReading();
  const track = Array.from({ length: 540 }, (_, index) => {
    services.location.updateReading({ lat, lon });
    const distanceM = Math.min(
      index * 3,
      36 + 4 * Math.sin(index / 13) + 2 * Math.sin(index / 5.3),
    );
    services.location.movePosition(85 + index / 4 + 20 * Math.sin(index / 9), distanceM);
    return { ...services.location.getReading(), timeMs: Date.now() - (540 - index) * 20_000 };
  });
  store.dispatch({ type: 'liveAnchor/updateSwing', payload: { track } });
  services.location.emitFix();
}

test('anchor watch', async ({ page }) => {
  await openAnchorWatch(page);
  await getShownText(page, 'Not armed yet').waitFor();
  await captureScreen(page, 'anchor-setup');
  await pressButton(page, 'Arm watch');
  await page.evaluate(simulateSwing);
  await captureScreen(page, 'anchor-holding');
  await dragAnchor(page);
  await captureScreen(page, 'anchor-alarm');
  await pressButton(page, 'Silence alarm');
  await captureScreen(page, 'anchor-outside');
  await page.evaluate(() => window.preview.services.location.movePosition(0, 55_000));
  await page.getByRole('heading', { name: 'Position jumped' }).waitFor();
  await captureScreen(page, 'anchor-jumped');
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
  await page.getByRole('textbox', { name: 'heading' }).fill('045');
  await captureScreen(page, 'anchor-cable');
  await pressButton(page, 'Use this circle');
  await pressButton(page, 'Test alarm');
  await captureScreen(page, 'anchor-test');
  await pressButton(page, 'Silence alarm');
  await page.evaluate(() => window.preview.services.location.setPermission('blocked'));
  await captureScreen(page, 'anchor-blocked');
});

function setVisibility(visibilityState) {
  Object.defineProperty(document, 'visibilityState', {
    value: visibilityState,
    configurable: true,
  });
  document.dispatchEvent(new Event('visibilitychange'));
}

test('anchor watch phone check', async ({ page }) => {
  await page.clock.install();
  await openAnchorWatch(page);
  await pressButton(page, 'Check this phone');
  await captureScreen(page, 'anchor-check');
  await pressButton(page, 'Start the check');
  await captureScreen(page, 'anchor-check-running');
  await page.evaluate(setVisibility, 'hidden');
  await page.clock.runFor('02:02');
  await page.evaluate(setVisibility, 'visible');
  await pressButton(page, 'Silence alarm');
  await captureScreen(page, 'anchor-check-report');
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
  // A slow reload adds a warning, which then comes first.
  await pressButton(page, /Unmonitored for|Alarm volume/);
  await captureScreen(page, 'anchor-remedies');
  await page.clock.fastForward('01:00');
  await captureScreen(page, 'anchor-position-lost');
});
