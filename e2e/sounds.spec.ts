import { openApp, openTab, pressButton } from './app';
import { expect, test } from './fixtures';

async function expectPlaybackToFinish(page) {
  await expect(page.getByRole('button', { name: 'Stop', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible({
    timeout: 15_000,
  });
  await expect(page.getByText('could not be played')).toHaveCount(0);
}

test.beforeEach(({ page }) => openApp(page));

test('a bundled signal plays to its end under a moving playhead', async ({ page }) => {
  await pressButton(page, 'Sound signals');
  await pressButton(page, /^Altering to port/);
  await pressButton(page, /^Play$/);
  const getPlayheadX = async () => (await page.getByTestId('playhead').boundingBox()).x;
  const initialX = await getPlayheadX();
  await expect.poll(getPlayheadX).toBeGreaterThan(initialX + 10);
  await expectPlaybackToFinish(page);
});

test('a typed Morse message plays offline', async ({ page, context }) => {
  await context.setOffline(true);
  await openTab(page, 'Tools');
  await pressButton(page, 'Morse trainer');
  await page.getByRole('textbox', { name: 'Message' }).fill('ok');
  await pressButton(page, /^Play$/);
  await expectPlaybackToFinish(page);
});
