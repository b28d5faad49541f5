import { execSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openTestChallenge } from '../support/challengeServer';
import { connectClient } from '../support/server';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'rubban-server-'));
let serverProcess;

beforeAll(() => {
  execSync('npm run build:server', { stdio: 'pipe' });
  copyFileSync('build/server/server.cjs', path.join(outputDirectory, 'server.cjs'));
});

afterEach(() => serverProcess?.kill('SIGKILL'));

afterAll(() => rmSync(outputDirectory, { recursive: true }));

/** Starts the build outside the checkout, and opens a challenge with one player on it. */
async function openChallengeOnBuild() {
  serverProcess = spawn(process.execPath, ['server.cjs'], {
    cwd: outputDirectory,
    env: { PORT: '0' },
  });
  let logText = '';
  serverProcess.stdout.on('data', chunk => (logText += chunk));
  await once(serverProcess.stdout, 'data');
  const [baseUrl] = /http:\/\/127\.0\.0\.1:\d+/.exec(logText);
  const testServer = { connectClient: () => connectClient(baseUrl) };
  const challenge = await openTestChallenge({ testServer, playerCount: 1 });
  return { ...challenge, baseUrl, getLogText: () => logText };
}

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

test('an invalid setting stops the start and is named', () => {
  const options = { cwd: outputDirectory, env: { PORT: 'eighty' }, encoding: 'utf8' };
  const { status, stderr } = spawnSync(process.execPath, ['server.cjs'], options);
  expect(status).toBe(1);
  expect(stderr).toMatch(/^Invalid environment variable PORT/);
});
