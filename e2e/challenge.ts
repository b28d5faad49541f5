import { questionCatalog } from '../src/catalog/questions';
import { createRange } from '../src/domain/arrays';
import { MAX_PLAYER_COUNT } from '../src/domain/challenge/challengeSettings';
import { OPTION_COUNT } from '../src/domain/quiz/question';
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

/** Stores and opens the report of 30 cadets on ten rules. */
export async function openLargeClassReport(page) {
  const players = createRange(MAX_PLAYER_COUNT).map(index => ({
    rank: index + 1,
    nick: `Cadet ${index + 1}`,
    score: 6000 - 10 * index,
    correctCount: 5,
    latestPoints: 0,
  }));
  const questions = createRange(10).map(index => {
    const ruleId = `rule-${index + 10}`;
    const { id, options, correctIndex, promptEn, promptAr, citation } = questionCatalog.getById(
      `${ruleId}-001`,
    );
    const { textEn: answerEn, textAr: answerAr } = options[correctIndex];
    const texts = { promptEn, promptAr, answerEn, answerAr, citation, options };
    const score = { correctCount: MAX_PLAYER_COUNT / 2, totalCount: MAX_PLAYER_COUNT };
    return {
      questionId: id,
      topic: { kind: 'rule', id: ruleId },
      correctIndex,
      ...texts,
      ...score,
    };
  });
  const answerSheets = players.map(({ nick, rank }) => ({
    nick,
    choices: questions.map(
      ({ correctIndex }, index) => (correctIndex + ((rank + index) % 2)) % OPTION_COUNT,
    ),
  }));
  const results = { reason: 'completed', players, questions, answerSheets };
  await openChallengeScreen(page);
  await dispatchAction(page, {
    type: 'classReports/saveClassReport',
    payload: { id: 'report', code: 'K7RM', heldAtMs: Date.UTC(2027, 0, 8), results },
  });
  await page.getByRole('radio', { name: 'Host' }).click();
  await pressButton(page, 'Past classes');
  await pressButton(page, '30 cadets');
}
