import { HOUR_MS } from '../src/domain/time';
import { getShownText, openApp, pressButton } from './app';
import { expect, test } from './fixtures';

const START_TIME_MS = Date.UTC(2027, 0, 8, 8);

/** Skips `durationMs` of an animation, with a few frames before and after it. */
async function skipTime(page, durationMs) {
  await page.clock.runFor(100);
  await page.clock.fastForward(durationMs);
  await page.clock.runFor(200);
}

async function openRuleList(page) {
  await openApp(page);
  await pressButton(page, '41 rules');
}

test('the part bar scrolls to a part that is out of view', async ({ page }) => {
  await openRuleList(page);

  await page.getByRole('radio', { name: 'Part D' }).click();

  await expect(getShownText(page, 'Rule 32')).toBeInViewport();
});

/** Opens Rule 15 and pauses the clock. */
async function openEncounter(page) {
  await page.clock.install({ time: START_TIME_MS });
  await openRuleList(page);
  await pressButton(page, 'Crossing situation');
  await page.clock.pauseAt(START_TIME_MS + HOUR_MS);
}

test('an encounter plays to its end and starts again', async ({ page }) => {
  await openEncounter(page);

  await pressButton(page, 'Play the encounter');

  await skipTime(page, 9000);
  await expect(getShownText(page, /^Past and clear$/)).toBeVisible();
  await skipTime(page, 1500);
  await skipTime(page, 2700);
  await expect(getShownText(page, /^Turn boldly/)).toBeVisible();
});

test('the still of an encounter equals the frame from which it plays', async ({ page }) => {
  await openEncounter(page);
  const readGeometry = () =>
    page
      .getByRole('img', { name: 'Turn boldly' })
      .evaluate(scene =>
        [...scene.querySelectorAll('div, path')].map(
          node => node.getAttribute('d') ?? getComputedStyle(node).transform,
        ),
      );
  const stillGeometry = await readGeometry();

  await pressButton(page, 'Play the encounter');

  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  expect(await readGeometry()).toEqual(stillGeometry);
  await skipTime(page, 1000);
  await expect.poll(readGeometry).not.toEqual(stillGeometry);
});

test('a language switch keeps the paragraph', async ({ page }) => {
  await openRuleList(page);
  await pressButton(page, 'Traffic separation schemes');
  await page.getByRole('radio', { name: 'Full text' }).click();
  // The last paragraph mounts in a later batch than the one that is scrolled to.
  await getShownText(page, /^\(l\)$/).scrollIntoViewIfNeeded();
  await getShownText(page, /^\(d\)\(i\)$/).evaluate(node => node.scrollIntoView());

  await pressButton(page, 'Switch to Arabic');

  await expect(getShownText(page, 'إذا كانت السفينة تستطيع أن تستخدم')).toBeInViewport({
    ratio: 1,
  });
  await expect(getShownText(page, 'يجب تجنب عبور')).not.toBeInViewport();
});
