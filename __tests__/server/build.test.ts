import { execSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer as createTcpServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AisEncode } from 'ggencoder';
import {
  JAMMING_FEED,
  ORBITAL_ELEMENT_FEED,
  VESSEL_FEED,
  WEATHER_FEED,
  WIND_FEED,
} from '../../protocol/feeds/feeds';
import { systemClock } from '../../server/clock';
import { createRange } from '../../src/domain/arrays';
import { openTestChallenge } from '../support/challengeServer';
import { formatChunk, startChatEndpoint } from '../support/chatEndpoint';
import { connectClient, postFeedRequest } from '../support/server';
import { startHttpUpstream, startLoopbackServer, waitUntil } from '../support/upstream';

const WEATHER_REQUEST = { points: [{ lat: 25.4, lon: 55.1 }] };
const AIS_LINE = `${new AisEncode({ aistype: 1, mmsi: 470_123_000, lat: 25.5, lon: 55.5 }).nmea}\r\n`;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'rubban-server-'));
let serverProcess;
let upstream;

beforeAll(() => {
  execSync('npm run build:server', { stdio: 'pipe' });
  copyFileSync('build/server/server.cjs', path.join(outputDirectory, 'server.cjs'));
});

beforeEach(async () => {
  upstream = await startHttpUpstream(systemClock);
});

afterEach(() => serverProcess?.kill('SIGKILL'));

afterAll(() => rmSync(outputDirectory, { recursive: true }));

/** Starts the build outside the checkout, and opens a challenge with one player on it. */
async function openChallengeOnBuild(environment) {
  serverProcess = spawn(process.execPath, ['server.cjs'], {
    cwd: outputDirectory,
    env: { ...environment, ...upstream.environment, PORT: '0' },
  });
  let logText = '';
  for (const stream of [serverProcess.stdout, serverProcess.stderr]) {
    stream.on('data', chunk => (logText += chunk));
  }
  await once(serverProcess.stdout, 'data');
  const [baseUrl] = /http:\/\/127\.0\.0\.1:\d+/.exec(logText);
  const testServer = { connectClient: () => connectClient(baseUrl) };
  const challenge = await openTestChallenge({ testServer, playerCount: 1 });
  return { ...challenge, baseUrl, getLogText: () => logText };
}

/** Asks the build's instructor, and returns once the loopback endpoint has the request. */
async function askInstructorOnBuild(question) {
  const endpoint = await startChatEndpoint();
  const build = await openChallengeOnBuild({
    INSTRUCTOR_BASE_URL: endpoint.baseUrl,
    INSTRUCTOR_MODEL: 'test-model',
  });
  const client = await build.testServer.connectClient();
  client.sendMessage({
    type: 'ask',
    bookId: 'handling',
    chapterId: 'handling-anchoring',
    question,
  });
  return { ...build, client, ...(await endpoint.waitForRequest()) };
}

/** Returns once the process has exited and its whole log has been read. */
function stopBuild() {
  serverProcess.kill('SIGTERM');
  return once(serverProcess, 'close');
}

test('the default limits admit 300 hosts and a class of 30 from one address', async () => {
  const { testServer } = await openChallengeOnBuild();
  const challenges = await Promise.all(
    createRange(300).map(() => openTestChallenge({ testServer })),
  );
  expect(new Set(challenges.map(({ code }) => code)).size).toBe(300);

  const { players, askQuestion } = await openTestChallenge({ testServer, playerCount: 30 });
  const { questionId } = await askQuestion('start');
  expect(await Promise.all(players.map(player => player.readMessage('question')))).toMatchObject(
    Array(30).fill({ index: 0, questionId }),
  );
});

test.each([
  { feed: VESSEL_FEED, request: { tiles: [{ lat: 25, lon: 55 }] } },
  { feed: WEATHER_FEED, request: WEATHER_REQUEST },
  { feed: WIND_FEED, request: { region: 'gulf' } },
  { feed: JAMMING_FEED, request: {} },
  { feed: ORBITAL_ELEMENT_FEED, request: {} },
])('$feed.path is served', async ({ feed, request }) => {
  const receiver = await startLoopbackServer(createTcpServer(socket => socket.write(AIS_LINE)));
  const { baseUrl } = await openChallengeOnBuild({
    AIS_TCP_ADDRESS: receiver.address,
    WEATHER_QUOTA_FACTOR: '2',
  });
  const fetchBody = async () => (await postFeedRequest(baseUrl, feed, request)).body;
  await waitUntil(async () => (await fetchBody()).errorCode !== 'preparing');
  expect(feed.payloadSchema.safeParse((await fetchBody()).payload).error).toBeUndefined();
});

test.each(['Why does an anchor drag?', 'لماذا ينجرف المخطاف؟'])(
  'the instructor answers "%s" from its excerpts',
  async question => {
    const { client, response } = await askInstructorOnBuild(question);
    response.end(formatChunk({ content: 'Answer' }, 'stop'));
    await client.readMessage('done');
    expect((await client.readMessage('sources')).passages[0].id).toBe('handling-anchoring');
  },
);

test('an instructor failure is logged without the question', async () => {
  const { client, response, body, getLogText } = await askInstructorOnBuild('Why did Salem drag?');
  response.writeHead(400).end(JSON.stringify(body));
  await client.readMessage('error');
  await stopBuild();
  expect(getLogText()).toContain('HTTP status 400');
  expect(getLogText()).not.toContain('Salem');
});

test('SIGTERM during a question closes the sockets and exits with code 0', async () => {
  const { host, askQuestion } = await openChallengeOnBuild();
  await askQuestion('start');
  serverProcess.kill('SIGTERM');
  expect(await once(serverProcess, 'exit')).toEqual([0, null]);
  expect(await host.waitForClose()).not.toBe(1006);
});

test('the log has no nickname, position or client address', async () => {
  const { baseUrl, getLogText } = await openChallengeOnBuild({
    TRUSTED_PROXIES: '127.0.0.1',
    MAX_FEED_REQUESTS_PER_MINUTE: '1',
  });
  const headers = { 'X-Forwarded-For': '203.0.113.7', 'Content-Type': 'application/json' };
  // An unknown route, a malformed body, a request past the rate limit and an oversized frame.
  for (const route of ['/unknown?lat=25.3', WEATHER_FEED.path, WEATHER_FEED.path]) {
    await fetch(baseUrl + route, { method: 'POST', headers, body: '{"lat":25.3' });
  }
  const client = await connectClient(baseUrl, { headers });
  client.sendMessage({ type: 'join', nick: 'Cadet'.repeat(5000) });
  await client.waitForClose();
  await stopBuild();
  expect(getLogText()).not.toMatch(/Cadet|25\.3|203\.0\.113|remoteAddress/);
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
  await stopBuild();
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
