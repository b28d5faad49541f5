import {
  getAnswerOptions,
  openApp,
  openTab,
  pressButton,
  seedRandom,
  updatePreferences,
} from './app';
import { expect, test } from './fixtures';

/** Returns the box of the figure, and those of the options at a scroll offset of 0. */
async function measureQuestion(page) {
  const figureBox = await page.getByRole('img', { name: /^You see/ }).boundingBox();
  const optionBoxes = await page.getByRole('radiogroup', { name: 'Answers' }).evaluate(group => {
    let scrollOffset = 0;
    for (let parent: Element = group; parent; parent = parent.parentElement) {
      scrollOffset += parent.scrollTop;
    }
    return [...group.children].map(option => {
      const { x, y, width, height } = option.getBoundingClientRect();
      return { x, y: y + scrollOffset, width, height };
    });
  });
  return [figureBox, ...optionBoxes];
}

for (const [width, height, textScale] of [
  [390, 844, 1],
  [390, 844, 2],
  [320, 640, 1],
  [844, 390, 1],
]) {
  test(`an answer keeps the layout and shows the chosen option at ${width}x${height}, text scale ${textScale}`, async ({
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
    await expect(
      page.getByRole('radiogroup', { name: 'Answers' }).locator('> *').first(),
    ).toBeInViewport({ ratio: 0.99 });
    expect(await measureQuestion(page)).toEqual(expectedBoxes);
  });
}

test('the verdict leaves the last option and the correct one in view', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 700 });
  await seedRandom(page);
  await openApp(page);
  await openTab(page, 'Quiz');
  await pressButton(page, 'Timed');

  await getAnswerOptions(page).last().click();

  await expect(page.getByLabel(/^Your wrong answer:/)).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByLabel(/^Correct answer:/)).toBeInViewport({ ratio: 0.99 });
});
