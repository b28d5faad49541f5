import { SOCKET_PATH } from '../../protocol/socket';
import { questionCatalog, questionSummaryCatalog } from '../../src/catalog/questions';
import { getAnswerOptions, getShownText, pressButton, setServerUrl } from '../app';
import {
  chooseQuestions,
  hostChallenge,
  joinChallenge,
  openChallengeScreen,
  openLargeClassReport,
  setConnected,
} from '../challenge';
import { expect, test } from '../fixtures';
import { captureScreen } from './captureScreen';

async function addSamplePlayers(page, code) {
  const baseUrl = await page.evaluate(() => window.preview.services.server.baseUrl);
  await page.request.post(`${baseUrl}/dev/challenges/${code}/players`);
}

function findQuestionId(figureKind) {
  return questionSummaryCatalog.listAll().find(question => question.figureKind === figureKind).id;
}

test('preparing a lesson', async ({ page }) => {
  await openChallengeScreen(page);
  await page.getByRole('radio', { name: 'Host' }).click();
  await chooseQuestions(page, ['rule-17-001', findQuestionId('lights'), 'rule-19-001']);
  await pressButton(page, 'Preview and save');
  await page.getByLabel('Name of this set').fill('Rules 17 and 19');
  await captureScreen(page, 'challenge-preview');
  await pressButton(page, 'Save the set');
  await captureScreen(page, 'challenge-setup');
  await pressButton(page, 'Past classes');
  await captureScreen(page, 'challenge-no-classes');
});

test('entering a challenge', async ({ page: hostPage, otherPage: playerPage }) => {
  await Promise.all([hostPage, playerPage].map(openChallengeScreen));
  await joinChallenge(playerPage, 'ZZZ9', 'Salem');
  await hostPage.getByRole('radio', { name: 'Host' }).click();
  await hostPage.getByRole('checkbox', { name: 'Lights and shapes' }).click();
  await setConnected(hostPage, false);
  await pressButton(hostPage, 'Get a code');
  await Promise.all([
    captureScreen(playerPage, 'challenge-join'),
    captureScreen(hostPage, 'challenge-setup-offline'),
  ]);

  await setConnected(hostPage, true);
  await joinChallenge(playerPage, await hostChallenge(hostPage), 'Salem');
  await pressButton(hostPage, 'Remove Salem');
  await captureScreen(hostPage, 'challenge-remove');
  await pressButton(hostPage, 'Remove player');
  await Promise.all([
    captureScreen(hostPage, 'challenge-lobby-empty'),
    captureScreen(playerPage, 'challenge-removed'),
  ]);
});

test('playing a challenge', async ({ page: hostPage, otherPage: playerPage }) => {
  const captureBothScreens = name =>
    Promise.all([
      captureScreen(hostPage, `challenge-${name}-host`),
      captureScreen(playerPage, `challenge-${name}-player`),
    ]);
  await Promise.all([hostPage, playerPage].map(openChallengeScreen));
  const ruleQuestionIds = [13, 15, 17].flatMap(rule => [`rule-${rule}-001`, `rule-${rule}-002`]);
  await chooseQuestions(hostPage, [findQuestionId('lights'), ...ruleQuestionIds]);
  const code = await hostChallenge(hostPage);
  await joinChallenge(playerPage, code, 'Abdulrahman Al Balushi');
  await addSamplePlayers(hostPage, code);
  await getShownText(playerPage, '6 / 30').waitFor();
  await setConnected(playerPage, false);
  await captureBothScreens('lobby');

  await setConnected(playerPage, true);
  await pressButton(hostPage, 'Start the challenge');
  await captureBothScreens('question');
  await getAnswerOptions(playerPage).first().click();
  await getShownText(hostPage, 'Leaderboard').waitFor();
  await captureBothScreens('answer');
  await Promise.all([hostPage, playerPage].map(page => pressButton(page, 'Leaderboard')));
  await captureBothScreens('leaderboard');
  for (const { options, correctIndex } of ruleQuestionIds.map(questionCatalog.getById)) {
    await pressButton(hostPage, 'Next question');
    await playerPage
      .getByRole('radio', { name: options[correctIndex].textEn, exact: true })
      .click();
  }
  await pressButton(hostPage, /^See .*results/);
  await captureBothScreens('results');
  await pressButton(hostPage, 'Sextant');
  await captureScreen(hostPage, 'challenge-cadet-answers');
  await hostPage.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await hostPage.getByRole('dialog').waitFor({ state: 'detached' });
  await pressButton(hostPage, 'Close');
  await hostPage.getByRole('radio', { name: 'Host' }).click();
  await pressButton(hostPage, 'Past classes');
  await captureScreen(hostPage, 'challenge-past-classes');
});

test('each kind of question', async ({ page: hostPage, otherPage: playerPage }) => {
  const figureKinds = [undefined, 'drawing', 'flags', 'sound'];
  await Promise.all([hostPage, playerPage].map(openChallengeScreen));
  await chooseQuestions(hostPage, figureKinds.map(findQuestionId));
  await joinChallenge(playerPage, await hostChallenge(hostPage), 'سالم');
  for (const [index, figureKind = 'text'] of figureKinds.entries()) {
    await pressButton(hostPage, index === 0 ? 'Start the challenge' : 'Next question');
    await captureScreen(playerPage, `challenge-${figureKind}-question`);
    await getAnswerOptions(playerPage).first().click();
  }
  await pressButton(playerPage, 'Back');
  await captureScreen(playerPage, 'challenge-on-quiz-hub');
});

test('losing a connection', async ({ page: hostPage, otherPage: playerPage }) => {
  await Promise.all([hostPage, playerPage].map(openChallengeScreen));
  await chooseQuestions(hostPage, ['rule-17-001', 'rule-19-001']);
  await joinChallenge(playerPage, await hostChallenge(hostPage), 'Salem');
  await pressButton(hostPage, 'Start the challenge');
  await getAnswerOptions(playerPage).first().waitFor();
  await setConnected(playerPage, false);
  await captureScreen(playerPage, 'challenge-reconnecting');
  await setConnected(playerPage, true);
  await getAnswerOptions(playerPage).first().click();
  // The host's app restarts, and its new socket receives no reply.
  await hostPage.routeWebSocket(`**${SOCKET_PATH}`, () => {});
  await hostPage.reload();
  await getShownText(hostPage, 'Reconnecting').waitFor();
  await Promise.all([
    captureScreen(hostPage, 'challenge-resuming'),
    captureScreen(playerPage, 'challenge-host-away'),
  ]);
});

test('a build without a server', async ({ page }) => {
  await setServerUrl(page, null);
  await openChallengeScreen(page);
  await captureScreen(page, 'challenge-no-server');
});

test('the report of a full class', async ({ page }) => {
  await openLargeClassReport(page);
  await captureScreen(page, 'challenge-report');
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(getShownText(page, 'Missed most by the class')).toBeAttached({ timeout: 500 });
  }).toPass();
  await getShownText(page, 'Missed most by the class').scrollIntoViewIfNeeded();
  await captureScreen(page, 'challenge-report-missed');
});
