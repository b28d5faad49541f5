import { SOCKET_PATH } from '../../protocol/socket';
import { dispatchAction, getAnswerOptions, getShownText, pressButton } from '../app';
import { hostChallenge, joinChallenge, openChallengeScreen, setConnected } from '../challenge';
import { test } from '../fixtures';
import { captureScreen } from './captureScreen';

async function addSamplePlayers(page, code) {
  const baseUrl = await page.evaluate(() => window.preview.services.server.baseUrl);
  await page.request.post(`${baseUrl}/dev/challenges/${code}/players`);
}

/** Skips the server's questions up to the first whose figure is of `figureKind`. */
async function skipToFigure(hostPage, figureKind) {
  for (let index = 0; ; index++) {
    await getShownText(hostPage, `Question ${index + 1} of`).waitFor();
    const { figure } = await hostPage.evaluate(
      () => window.preview.store.getState().liveChallenge.round.question,
    );
    if (figure?.kind === figureKind) return;
    await dispatchAction(hostPage, { type: 'challenge/sendRequest', payload: { type: 'next' } });
  }
}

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
  await hostPage.getByRole('radio', { name: 'Host' }).click();
  await hostPage.getByRole('radio', { name: '60' }).click();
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
  await pressButton(hostPage, 'Manage players');
  await getShownText(playerPage, 'Sextant').scrollIntoViewIfNeeded();
  await captureBothScreens('leaderboard');
  await pressButton(hostPage, 'End the challenge');
  await pressButton(hostPage, 'End now');
  await captureBothScreens('results');
});

for (const [category, figureKind] of [
  ['Lights and shapes', 'lights'],
  ['Sound signals', 'sound'],
]) {
  test(`a ${figureKind} question`, async ({ page: hostPage, otherPage: playerPage }) => {
    await Promise.all([hostPage, playerPage].map(openChallengeScreen));
    await hostPage.getByRole('radio', { name: 'Host' }).click();
    await hostPage.getByRole('checkbox', { name: category }).click();
    await hostPage.getByRole('radio', { name: '30' }).first().click();
    await hostPage.getByRole('radio', { name: '60' }).click();
    await joinChallenge(playerPage, await hostChallenge(hostPage), 'سالم');
    await pressButton(hostPage, 'Start the challenge');
    await skipToFigure(hostPage, figureKind);
    await captureScreen(playerPage, `challenge-${figureKind}-question`);
  });
}

test('losing a connection', async ({ page: hostPage, otherPage: playerPage }) => {
  await Promise.all([hostPage, playerPage].map(openChallengeScreen));
  await joinChallenge(playerPage, await hostChallenge(hostPage), 'Salem');
  await pressButton(hostPage, 'Start the challenge');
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
  await page.route('**/app', async route => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/data-server-url="[^"]*"/, '');
    await route.fulfill({ response, body });
  });
  await openChallengeScreen(page);
  await captureScreen(page, 'challenge-no-server');
});
