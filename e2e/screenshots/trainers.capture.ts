import { createOralSession } from '../../__tests__/support/oral';
import { generateProblem } from '../../src/domain/plotting/generateProblem';
import { createSeededRandom } from '../../src/domain/random';
import { MINUTE_MS } from '../../src/domain/time';
import { saveOralSession } from '../../src/store/oral/oralSlice';
import { startPlot } from '../../src/store/plotting/plottingSlice';
import { updatePreferences } from '../../src/store/preferences/preferencesSlice';
import { dispatchAction, getShownText, openApp, openTab, pressButton } from '../app';
import { test } from '../fixtures';
import {
  completeOral,
  drawBookConstruction,
  openBookPlot,
  pressScope,
  submitPlotAnswers,
} from '../trainers';
import { captureScreen } from './captureScreen';

test.beforeEach(({ page }) => openApp(page));

test('oral examiner', async ({ page }) => {
  await openTab(page, 'Quiz');
  await pressButton(page, 'Oral examiner');
  await captureScreen(page, 'oral-home');
  const session = createOralSession(
    'mock',
    ['lights-020', 'encounters-001'],
    Date.now() + 20 * MINUTE_MS,
  );
  await dispatchAction(page, saveOralSession(session));
  await pressButton(page, 'Resume mock oral');
  await captureScreen(page, 'oral-question');
  await pressButton(page, 'Show key points');
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'oral-points');
  await dispatchAction(page, updatePreferences({ isBilingual: true }));
  await captureScreen(page, 'oral-bilingual');
  await dispatchAction(page, updatePreferences({ isBilingual: false }));
  await pressButton(page, 'Continue');
  await pressButton(page, 'Back');
  await captureScreen(page, 'oral-interrupted');
  await pressButton(page, 'Resume mock oral');
  await completeOral(page);
  await captureScreen(page, 'oral-report');
  await getShownText(page, 'What you missed').evaluate(element => element.scrollIntoView());
  await captureScreen(page, 'oral-missed');
});

test('oral topics and reports', async ({ page }) => {
  await dispatchAction(
    page,
    saveOralSession(createOralSession('emergencies', ['emergencies-001'])),
  );
  await openTab(page, 'Quiz');
  await pressButton(page, 'Oral examiner');
  await page.getByRole('radio', { name: 'Full length' }).click();
  await captureScreen(page, 'oral-full-length');
  await pressButton(page, 'Resume practice');
  await captureScreen(page, 'oral-emergency');
  await completeOral(page);
  await pressButton(page, 'Done');
  await getShownText(page, 'Your reports').evaluate(element => element.scrollIntoView());
  await captureScreen(page, 'oral-reports');
});

test('radar plotting', async ({ page }) => {
  await openBookPlot(page);
  await captureScreen(page, 'plotting-problem');
  await pressScope(page, 'whole', { east: -0.35, north: 0.33 });
  await captureScreen(page, 'plotting-magnifier');
  await page.mouse.up();
  await drawBookConstruction(page, { newPointONm: { east: 3.6, north: 5.6 } });
  await captureScreen(page, 'plotting-new-vector');
  await page.getByRole('radio', { name: 'Triangle' }).click();
  await captureScreen(page, 'plotting-triangle');
  await submitPlotAnswers(page, { 'Your new course at 0815': '320' });
  await captureScreen(page, 'plotting-grades');
  await pressButton(page, 'See the solution');
  await page.getByRole('radio', { name: 'Step 5' }).click();
  await captureScreen(page, 'plotting-tangent');
  await page.getByRole('radio', { name: 'Step 6' }).click();
  await captureScreen(page, 'plotting-alteration');
  await dispatchAction(page, startPlot(generateProblem(createSeededRandom(7))));
  await captureScreen(page, 'plotting-generated');
  await pressButton(page, 'Back');
  await pressButton(page, 'Stats');
  await getShownText(page, 'Radar plotting').evaluate(element =>
    element.scrollIntoView({ block: 'center' }),
  );
  await captureScreen(page, 'trainers-stats');
  await openTab(page, 'Study');
  await captureScreen(page, 'trainers-plan');
});
