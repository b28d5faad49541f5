import { BOOK_ANSWERS, BOOK_PROBLEM } from '../__tests__/support/plotting';
import { startPlot } from '../src/store/plotting/plottingSlice';
import { dispatchAction, openTab, pressButton } from './app';

export async function openBookPlot(page) {
  await dispatchAction(page, startPlot(BOOK_PROBLEM));
  await openTab(page, 'Quiz');
  await pressButton(page, 'Radar plotting');
}

export async function submitPlotAnswers(page, overrides = {}) {
  for (const [name, text] of Object.entries({ ...BOOK_ANSWERS, ...overrides }))
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  await page.getByRole('radio', { name: 'Red' }).click();
  await pressButton(page, 'Mark my answers');
}

/** Makes the first key point of each remaining follow-up, and returns how many were made. */
export async function completeOral(page) {
  let madeCount = 0;
  do {
    await pressButton(page, 'Show key points');
    await page.getByRole('checkbox').first().click();
    await pressButton(page, 'Continue with 1 of');
    madeCount += 1;
  } while (!(await page.getByText('Oral report').isVisible()));
  return madeCount;
}
