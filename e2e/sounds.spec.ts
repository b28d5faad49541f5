import { openApp, openTab, pressButton } from './app';
import { expect, test } from './fixtures';

/** The page records what it shows, because a short clip can end between two reads by the test. */
async function playToEnd(page) {
  const record = await page.evaluateHandle(() => {
    const shown = { hasStarted: false, playheadTransforms: new Set() };
    new MutationObserver(() => {
      shown.hasStarted ||= document.querySelector('[aria-label=Stop]') !== null;
      const playhead = document.querySelector('[data-testid=playhead]');
      if (playhead) shown.playheadTransforms.add(playhead.style.transform);
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
    return shown;
  });
  await pressButton(page, /^Play$/);
  await page.waitForFunction(shown => shown.hasStarted, record);
  await page.getByRole('button', { name: 'Play', exact: true }).waitFor();
  return record;
}

test.beforeEach(({ page }) => openApp(page));

test('a bundled signal plays to its end under a moving playhead', async ({ page }) => {
  await pressButton(page, 'Sound signals');
  await pressButton(page, /^Altering to port/);

  const record = await playToEnd(page);

  expect(await record.evaluate(shown => shown.playheadTransforms.size)).toBeGreaterThan(1);
  await expect(page.getByText('could not be played')).toHaveCount(0);
});

test('a typed Morse message plays offline', async ({ page, context }) => {
  await context.setOffline(true);
  await openTab(page, 'Tools');
  await pressButton(page, 'Morse trainer');
  await page.getByRole('textbox', { name: 'Message' }).fill('ok');

  await playToEnd(page);

  await expect(page.getByText('could not be played')).toHaveCount(0);
});
