import { DEFAULT_SELECTION } from '../src/domain/quiz/questionSelection';
import { dispatchAction, openApp, openTab, pressButton } from './app';

export async function openChallengeScreen(page) {
  await openApp(page);
  await openTab(page, 'Quiz');
  await pressButton(page, 'Group challenge');
}

/** Each question gets the longest duration, so that none times out on a slow machine. */
export function chooseQuestions(hostPage, questionIds) {
  const payload = { selection: DEFAULT_SELECTION, questionIds, secondsPerQuestion: 120 };
  return dispatchAction(hostPage, { type: 'questionSets/setDraftQuestionSet', payload });
}

/** Returns the code that the lobby shows. */
export async function hostChallenge(page) {
  await page.getByRole('radio', { name: 'Host' }).click();
  await pressButton(page, 'Get a code');
  const codeText = await page.getByRole('img', { name: /^Join code:/ }).textContent();
  return codeText.slice(-4);
}

export async function joinChallenge(page, code, nick) {
  await page.getByRole('textbox', { name: 'Join code' }).fill(code);
  await page.getByRole('textbox', { name: 'Nickname' }).fill(nick);
  await pressButton(page, 'Join the challenge');
}

export function setConnected(page, isConnected) {
  return page.evaluate(value => window.preview.services.network.setConnected(value), isConnected);
}
