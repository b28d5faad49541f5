import { dispatchAction, getAnswerOptions, openApp, openTab, pressButton } from '../app';
import { test } from '../fixtures';
import { captureScreen } from './captureScreen';

const QUESTION_IDS = {
  lights: 'lights-picture-060',
  'vessel-by-day': 'shapes-picture-005',
  shape: 'shapes-picture-029',
  buoy: 'buoy-picture-015',
  rhythm: 'buoy-rhythm-018',
  hoist: 'flag-picture-033',
  sound: 'sounds-audio-030',
  'chart-symbol': 'chart-symbol-005',
  'synoptic-chart': 'synoptic-chart-001',
  'radar-picture': 'radar-picture-001',
  'tidal-curve': 'tidal-curve-005',
  'chartwork-plot': 'chartwork-plot-008',
  drawing: 'encounter-plan-035',
};

async function saveQuiz(page, currentIndex) {
  const items = Object.values(QUESTION_IDS).map(questionId => ({
    questionId,
    category: 'lights',
    optionOrder: [0, 1, 2, 3],
    isFlagged: false,
    answer: null,
  }));
  const status = {
    startedAtMs: Date.now(),
    deadlineMs: null,
    finishedAtMs: null,
    isResultPending: false,
  };
  await dispatchAction(page, {
    type: 'quizzes/saveQuiz',
    payload: { id: 'figures', config: { mode: 'weak' }, items, currentIndex, ...status },
  });
}

test('each kind of figure', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Quiz');
  await saveQuiz(page, 0);
  await pressButton(page, 'Resume');
  for (const [index, name] of Object.keys(QUESTION_IDS).entries()) {
    await saveQuiz(page, index);
    await captureScreen(page, `figure-${name}`);
  }
  await getAnswerOptions(page).first().click();
  await captureScreen(page, 'figure-feedback');
});
