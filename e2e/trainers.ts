import { BOOK_ANSWERS, BOOK_PROBLEM } from '../__tests__/support/plotting';
import { solvePlot } from '../src/domain/plotting/solvePlot';
import { fitPlot } from '../src/screens/trainers/RadarPlotting/fitPlot';
import { startPlot } from '../src/store/plotting/plottingSlice';
import { RADIUS } from '../src/styles/metrics';
import { dispatchAction, openTab, pressButton } from './app';

const BOOK_PLOT = { problem: BOOK_PROBLEM, solution: solvePlot(BOOK_PROBLEM) };

export async function openBookPlot(page) {
  await dispatchAction(page, startPlot(BOOK_PROBLEM));
  await openTab(page, 'Quiz');
  await pressButton(page, 'Radar plotting');
}

/** Presses the scope, and drags to `offsetNm` from own ship without lifting. */
export async function pressScope(page, view, offsetNm) {
  const scope = page.getByRole('img', { name: /^A north-up radar plot/ });
  await scope.hover();
  const { width, height } = await scope.boundingBox();
  const panel = await page.getByTestId('slate-figures').boundingBox();
  const insets = { top: panel.y + panel.height, bottom: RADIUS.lg, left: 0, right: 0 };
  const { x, y } = fitPlot(BOOK_PLOT, view, { width, height, insets }).getPoint(offsetNm);
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 4 });
}

export async function drawBookConstruction(page, overrides = {}) {
  const { cpaPointNm, pointWNm, newPointONm } = { ...BOOK_PLOT.solution, ...overrides };
  for (const [stageName, view, offsetNm] of [
    ['Track', 'whole', cpaPointNm],
    ['Triangle', 'aroundO', pointWNm],
    ['Alteration', 'whole', newPointONm],
  ]) {
    await page.getByRole('radio', { name: stageName }).click();
    await pressScope(page, view, offsetNm);
    await page.mouse.up();
  }
}

export async function submitPlotAnswers(page, overrides = {}) {
  for (const [stageName, answers] of Object.entries(BOOK_ANSWERS)) {
    await page.getByRole('radio', { name: stageName }).click();
    for (const [name, text] of Object.entries(answers))
      await page.getByRole('textbox', { name, exact: true }).fill(overrides[name] ?? text);
    if (stageName === 'Triangle') await page.getByRole('radio', { name: 'Red' }).click();
  }
  await pressButton(page, 'Mark my answers');
}

/** Makes the first key point of each remaining follow-up, and returns how many were made. */
export async function completeOral(page) {
  const report = page.getByText('Oral report').first();
  let madeCount = 0;
  do {
    await pressButton(page, 'Show key points');
    await page.getByRole('checkbox').first().click();
    await pressButton(page, 'Continue with 1 of');
    madeCount += 1;
    await report.or(page.getByRole('button', { name: 'Show key points' })).waitFor();
  } while (!(await report.isVisible()));
  return madeCount;
}
