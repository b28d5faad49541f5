import { execSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { WEATHER_FEED, WIND_FEED } from '../../protocol/feeds/feeds';
import { openTestChallenge } from '../support/challengeServer';
import { connectClient, postFeedRequest } from '../support/server';
import { startHttpUpstream } from '../support/upstream';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'rubban-server-'));
let serverProcess;
let upstream;

beforeAll(() => {
  execSync('npm run build:server', { stdio: 'pipe' });
  copyFileSync('build/server/server.cjs', path.join(outputDirectory, 'server.cjs'));
});

beforeEach(async () => {
  upstream = await startHttpUpstream();
});

afterEach(() => serverProcess?.kill('SIGKILL'));

afterAll(() => rmSync(outputDirectory, { recursive: true }));

/** Starts the build outside the checkout, and opens a challenge with one player on it. */
async function openChallengeOnBuild() {
  serverProcess = spawn(process.execPath, ['server.cjs'], {
    cwd: outputDirectory,
    env: { ...upstream.environment, PORT: '0' },
  });
  let logText = '';
  serverProcess.stdout.on('data', chunk => (logText += chunk));
  await once(serverProcess.stdout, 'data');
  const [baseUrl] = /http:\/\/127\.0\.0\.1:\d+/.exec(logText);
  const testServer = { connectClient: () => connectClient(baseUrl) };
  const challenge = await openTestChallenge({ testServer, playerCount: 1 });
  return { ...challenge, baseUrl, getLogText: () => logText };
}

const WEATHER_REQUEST = { points: [{ lat: 25.4, lon: 55.1 }] };

test('SIGTERM during a question closes the sockets and exits with code 0', async () => {
  const { host, askQuestion } = await openChallengeOnBuild();
  await askQuestion('start');
  serverProcess.kill('SIGTERM');
  expect(await once(serverProcess, 'exit')).toEqual([0, null]);
  expect(await host.waitForClose()).not.toBe(1006);
});

test('the log has no nickname, position or client address', async () => {
  const { baseUrl, getLogText } = await openChallengeOnBuild();
  await fetch(`${baseUrl}/unknown?lat=25.3`);
  serverProcess.kill('SIGTERM');
  await once(serverProcess, 'close');
  expect(getLogText()).not.toMatch(/Cadet|lat=|remoteAddress/);
});

test('only the upstream of a requested feed is contacted', async () => {
  const { baseUrl } = await openChallengeOnBuild();
  expect((await postFeedRequest(baseUrl, WEATHER_FEED, WEATHER_REQUEST)).status).toBe(200);
  expect(upstream.urls.map(url => url.pathname)).toEqual(['/v1/forecast', '/v1/marine']);
});

test('an upstream failure is logged without the position', async () => {
  const { baseUrl, getLogText } = await openChallengeOnBuild();
  upstream.respond = url => ({ status: 500, body: url.href });
  await postFeedRequest(baseUrl, WEATHER_FEED, WEATHER_REQUEST);
  serverProcess.kill('SIGTERM');
  await once(serverProcess, 'close');
  expect(getLogText()).toContain('HTTP status 500');
  expect(getLogText()).not.toContain('25.4');
});

test('SIGTERM during a grid download exits with code 0', async () => {
  const { baseUrl } = await openChallengeOnBuild();
  upstream.respond = () => new Promise(() => {});
  await postFeedRequest(baseUrl, WIND_FEED, { region: 'gulf' });
  serverProcess.kill('SIGTERM');
  expect(await once(serverProcess, 'exit')).toEqual([0, null]);
});

test('an invalid setting stops the start and is named', () => {
  const options = {
    cwd: outputDirectory,
    env: { ...upstream.environment, PORT: 'eighty' },
    encoding: 'utf8',
  };
  const { status, stderr } = spawnSync(process.execPath, ['server.cjs'], options);
  expect(status).toBe(1);
  expect(stderr).toMatch(/^Invalid environment variable PORT/);
});
