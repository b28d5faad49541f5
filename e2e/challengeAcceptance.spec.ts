import { readFile } from 'node:fs/promises';
import { questionCatalog } from '../src/catalog/questions';
import { getAnswerOptions, getShownText, pressButton } from './app';
import {
  chooseQuestions,
  hostChallenge,
  joinChallenge,
  openChallengeScreen,
  setConnected,
} from './challenge';
import { expect, test } from './fixtures';

const QUESTION_IDS = [13, 14, 15, 16, 17].flatMap(rule => [`rule-${rule}-001`, `rule-${rule}-002`]);

async function waitForQuestion(page, position) {
  await expect(getShownText(page, `Question ${position} of 10`)).toBeVisible();
  const questionId = await page.evaluate(
    () => window.preview.store.getState().liveChallenge.round.question.id,
  );
  return questionCatalog.getById(questionId);
}

async function answerCorrectly(page, position) {
  const { options, correctIndex } = await waitForQuestion(page, position);
  await page.getByRole('radio', { name: options[correctIndex].textEn, exact: true }).click();
}

async function openLobby(hostPage, playerPage) {
  await Promise.all([hostPage, playerPage].map(openChallengeScreen));
  await chooseQuestions(hostPage, QUESTION_IDS);
  const code = await hostChallenge(hostPage);
  await joinChallenge(playerPage, code.toLowerCase(), 'Salem');
}

test('check 6: a player joins by code, and both phones show the same question', async ({
  page: hostPage,
  otherPage: playerPage,
}) => {
  await openLobby(hostPage, playerPage);
  await expect(getShownText(hostPage, 'Salem')).toBeVisible();

  await pressButton(hostPage, 'Start the challenge');

  const { promptEn } = await waitForQuestion(hostPage, 1);
  await expect(hostPage.getByRole('heading', { name: promptEn })).toBeVisible();
  await expect(playerPage.getByRole('heading', { name: promptEn })).toBeVisible();
});

test('check 7: the code ZZZ9 shows "No challenge with that code"', async ({ page }) => {
  await openChallengeScreen(page);
  await joinChallenge(page, 'ZZZ9', '');
  await expect(getShownText(page, 'No challenge with that code')).toBeVisible();
});

test('a player who drops in question 3 returns in question 4 with their score', async ({
  page: hostPage,
  otherPage: playerPage,
}) => {
  await openLobby(hostPage, playerPage);
  for (const position of [1, 2, 3]) {
    await pressButton(hostPage, position === 1 ? 'Start the challenge' : 'Next question');
    // Otherwise a slow host can still be showing the previous question's button.
    await waitForQuestion(hostPage, position);
    await answerCorrectly(playerPage, position);
  }
  await pressButton(hostPage, 'Leaderboard');
  await expect(getShownText(hostPage, '3 of 3 correct')).toBeVisible();

  await setConnected(playerPage, false);
  await expect(getShownText(playerPage, 'Reconnecting')).toBeVisible();
  await pressButton(hostPage, 'Next question');
  await setConnected(playerPage, true);
  await answerCorrectly(playerPage, 4);
  await pressButton(playerPage, 'Leaderboard');
  await expect(getShownText(playerPage, '4 of 4 correct')).toBeVisible();

  await pressButton(hostPage, 'End the challenge');
  await pressButton(hostPage, 'End now');
  const download = hostPage.waitForEvent('download');
  await pressButton(hostPage, 'Share');
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(/^1,Salem,4\d{3},4,4$/m);
});

test('a lost connection moves no option, and leaves the last one in view', async ({
  page: hostPage,
  otherPage: playerPage,
}) => {
  await openLobby(hostPage, playerPage);
  await pressButton(hostPage, 'Start the challenge');
  const lastOption = getAnswerOptions(playerPage).last();
  const expectedBox = await lastOption.boundingBox();

  await setConnected(playerPage, false);

  await expect(getShownText(playerPage, 'Reconnecting')).toBeVisible();
  await expect(lastOption).toBeInViewport({ ratio: 1 });
  expect(await lastOption.boundingBox()).toEqual(expectedBox);
});
