import {
  getAnswerOptions,
  openApp,
  openTab,
  pressButton,
  seedRandom,
  updatePreferences,
} from './app';
import { expect, test } from './fixtures';

/** Returns the boxes of the figure and of each option. */
async function measureQuestion(page) {
  const options = await page.getByRole('radiogroup', { name: 'Answers' }).locator('> *').all();
  const figure = page.getByRole('img', { name: /^You see/ });
  return Promise.all([figure, ...options].map(element => element.boundingBox()));
}

for (const [width, height, textScale] of [
  [390, 844, 1],
  [390, 844, 2],
  [320, 640, 1],
  [844, 390, 1],
]) {
  test(`an answer moves no figure or option at ${width}x${height}, text scale ${textScale}`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await seedRandom(page);
    await openApp(page);
    await updatePreferences(page, { textScale });
    await openTab(page, 'Quiz');
    await pressButton(page, 'Lights drill');
    const firstOption = getAnswerOptions(page).first();
    await firstOption.click({ trial: true });
    const expectedBoxes = await measureQuestion(page);

    await firstOption.click();

    await expect(page.getByRole('button', { name: 'Next question' })).toBeInViewport({ ratio: 1 });
    expect(await measureQuestion(page)).toEqual(expectedBoxes);
  });
}
