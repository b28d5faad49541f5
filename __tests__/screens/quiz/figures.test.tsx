import { act, screen } from '@testing-library/react-native';
import { saveQuiz } from '../../../src/store/quiz/quizzesSlice';
import { startQuiz } from '../../../src/store/quiz/startQuiz';
import { launchApp, openTab, pressButton } from '../../support/app';
import { answerWrongly } from '../../support/quiz';

const EXAM_CONFIG = { mode: 'exam', formatId: 'mock' };

async function openQuestions(questionIds, config = { mode: 'weak' }) {
  const app = await launchApp();
  const { dispatch, getState } = app.store;
  act(() => {
    const quizId = dispatch(startQuiz(config));
    const quiz = getState().quizzes[quizId];
    const items = questionIds.map(questionId => ({ ...quiz.items[0], questionId }));
    dispatch(saveQuiz({ ...quiz, items }));
  });
  await openTab('Quiz');
  await pressButton('Resume');
  return app;
}

async function playFirstSound() {
  const { services } = await openQuestions(['sounds-audio-001', 'sounds-audio-002'], EXAM_CONFIG);
  await pressButton(/^Play/);
  expect(services.audio.listPlayingClips()).toHaveLength(1);
  return services.audio;
}

test.each([
  ['lights-picture-060', /green over white, red lower left/],
  ['shapes-picture-030', /^From left to right: ball over ball;.*; diamond over diamond$/],
  ['shapes-picture-025', 'Ball over diamond over ball'],
  ['buoy-picture-014', /base to base/i],
  ['buoy-rhythm-014', 'Three very quick white flashes every 5 seconds'],
  ['flag-picture-038', /blue and white checks.*five horizontal bands/],
  ['sounds-audio-022', '1 prolonged blast, then 3 short blasts'],
  ['encounter-plan-001', /heads 270° and bears 045° from you/],
])('the figure of %s is labelled with what is seen or heard', async (questionId, expectedLabel) => {
  await openQuestions([questionId]);
  expect(screen.getByRole('img', { name: expectedLabel })).toBeOnTheScreen();
});

test('a sound stops at the next question, even if that has the same signal', async () => {
  const audio = await playFirstSound();
  await pressButton('Next');
  expect(audio.listPlayingClips()).toEqual([]);
});

test('a sound stops when the quiz loses focus', async () => {
  const audio = await playFirstSound();
  await pressButton('Close');
  expect(audio.listPlayingClips()).toEqual([]);
});

test('the review of a wrong answer shows its figure', async () => {
  const { store } = await openQuestions(['shapes-picture-025']);
  await answerWrongly(store);
  await pressButton('See results');

  await pressButton(/wrong answer/);

  expect(screen.getByRole('img', { name: 'Ball over diamond over ball' })).toBeOnTheScreen();
});

test('a stored quiz with a question that an update removed is reported as missing', async () => {
  await openQuestions(['shapes-picture-999']);
  expect(screen.getByText('This quiz is no longer here')).toBeOnTheScreen();
});
