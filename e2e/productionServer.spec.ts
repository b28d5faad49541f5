import { readFile } from 'node:fs/promises';
import { LOOPBACK_ANSWER, LOOPBACK_VESSEL } from '../__tests__/support/startLoopbackSources';
import { WEATHER_GRID_FEED } from '../protocol/feeds/feeds';
import { questionCatalog } from '../src/catalog/questions';
import { getShownText, openApp, openTab, pressButton } from './app';
import { chooseQuestions, hostChallenge, joinChallenge, openChallengeScreen } from './challenge';
import { expect } from './fixtures';
import { openRadar } from './frame';
import { openJammingMap, openWindMap } from './map';
import { connectPage, test } from './productionServer';

async function openTool(page, toolName) {
  await openTab(page, 'Tools');
  await pressButton(page, toolName);
}

test('the radar lists a vessel from the AIS stream', async ({ page }) => {
  await openRadar(page);
  await expect(getShownText(page, String(LOOPBACK_VESSEL.mmsi))).toBeVisible();
});

// The loopback wind in knots equals the latitude, and the preview's ship is at 25°N.
test('the weather screen shows the provider’s wind', async ({ page }) => {
  await openApp(page);
  await openTool(page, 'Weather');
  await expect(getShownText(page, /Open-Meteo/)).toBeVisible();
  await expect(getShownText(page, /^Force 6$/)).toBeVisible();
});

test('the wind map shows the downloaded grid', async ({ page, request, serverUrl }) => {
  // The download is awaited here, so that it does not count against a locator's timeout.
  await expect(async () => {
    const data = { region: 'gulf' };
    await expect(await request.post(serverUrl + WEATHER_GRID_FEED.path, { data })).toBeOK();
  }).toPass();
  await openWindMap(page);
  await expect(page.getByRole('button', { name: /Force 6/ }).first()).toBeVisible();
});

test('the jamming map credits the operator’s receiver', async ({ page }) => {
  await openJammingMap(page);
  await expect(getShownText(page, /Loopback receiver/)).toBeVisible();
});

test('the satellite screen predicts from the downloaded elements', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => window.preview.services.satellites.setMode('unsupported'));
  await openTool(page, 'GNSS scan');
  await expect(getShownText(page, /CelesTrak/)).toBeVisible();
});

test('the instructor shows the endpoint’s answer', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Books');
  await pressButton(page, 'Start reading');
  await pressButton(page, 'Ask instructor');
  await page.getByLabel('Your question').fill('When must I call the master?');
  await pressButton(page, 'Send question');
  await expect(getShownText(page, LOOPBACK_ANSWER)).toBeVisible();
  await expect(getShownText(page, 'Passages used')).toBeVisible();
});

test('a chosen lesson ends in a report of who missed what', async ({
  page: hostPage,
  otherPage: playerPage,
  serverUrl,
}) => {
  const { id, options, correctIndex } = questionCatalog.getById('rule-17-001');
  const wrongText = options.find((_, index) => index !== correctIndex).textEn;
  await connectPage(playerPage, serverUrl);
  await Promise.all([hostPage, playerPage].map(openChallengeScreen));
  await chooseQuestions(hostPage, [id]);
  await joinChallenge(playerPage, await hostChallenge(hostPage), 'Salem');
  await pressButton(hostPage, 'Start the challenge');
  await playerPage.getByRole('radio', { name: wrongText, exact: true }).click();
  await pressButton(hostPage, /^See .*results/);
  await expect(getShownText(hostPage, 'Re-teach Rule 17')).toBeVisible();

  const download = hostPage.waitForEvent('download');
  await pressButton(hostPage, 'Share');
  const lines = (await readFile(await (await download).path(), 'utf8')).split('\r\n');
  expect(lines.at(-1)).toMatch(/^Salem,1,Rule 17.*,Wrong$/);
  expect(lines.at(-1)).toContain(wrongText);
});
