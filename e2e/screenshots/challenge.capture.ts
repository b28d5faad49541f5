import { getAnswerOptions, getShownText, pressButton } from '../app';
import {
  hostChallenge,
  joinChallenge,
  openChallengeScreen,
  setConnected,
  test,
} from '../challenge';
import { captureScreen } from './captureScreen';

async function addSamplePlayers(page, code) {
  const baseUrl = await page.evaluate(() => window.preview.services.server.baseUrl);
  await page.request.post(`${baseUrl}/dev/challenges/${code}/players`);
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
