import { MAX_SILENCE_MS } from '../../../server/instructor/queueAnswer';
import { createRange } from '../../../src/domain/arrays';
import { startTestServer } from '../../support/server';
import { waitUntil } from '../../support/upstream';

const ASK_MESSAGE = {
  type: 'ask',
  bookId: 'handling',
  chapterId: 'handling-anchoring',
  question: 'Squat?',
};

/** Starts a server whose model holds every answer until `releaseAnswers`. */
async function startBusyServer(environment) {
  let releaseAnswers;
  const release = new Promise(resolve => (releaseAnswers = resolve));
  const instructorModel = {
    async *streamAnswer() {
      await release;
      yield 'Answer';
    },
  };
  const { clock, connectClient } = await startTestServer({
    environment: { TRUSTED_PROXIES: '127.0.0.1', ...environment },
    sources: { instructorModel },
  });

  async function askQuestion(address = '127.0.0.2', canQueue = true) {
    const client = await connectClient({ headers: { 'x-forwarded-for': address } });
    client.sendMessage({ ...ASK_MESSAGE, ...(canQueue && { canQueue }) });
    return { ...client, firstEvents: await client.drainMessages() };
  }

  return { clock, askQuestion, releaseAnswers };
}

test('200 questions at once from one address are all answered', async () => {
  const { askQuestion, releaseAnswers } = await startBusyServer();
  const clients = await Promise.all(createRange(200).map(() => askQuestion()));
  releaseAnswers();
  expect(await Promise.all(clients.map(client => client.readMessage('done')))).toHaveLength(200);
});

test('one address gets five of the eight slots, and another is answered at once', async () => {
  const { askQuestion } = await startBusyServer();
  const firstTypes = [];
  for (const address of [...Array(7).fill('127.0.0.2'), '127.0.0.3']) {
    firstTypes.push((await askQuestion(address)).firstEvents[0].type);
  }
  expect(firstTypes).toEqual([...Array(5).fill('sources'), 'queued', 'queued', 'sources']);
});

describe('with the only slot taken', () => {
  let clock, askQuestion;

  beforeEach(async () => {
    ({ clock, askQuestion } = await startBusyServer({ INSTRUCTOR_MAX_CONCURRENT_ANSWERS: '1' }));
    await askQuestion();
  });

  test('a question moves up when an earlier one is abandoned', async () => {
    const [earlierClient, client] = [await askQuestion(), await askQuestion()];
    expect(client.firstEvents).toEqual([{ type: 'queued', position: 2 }]);
    earlierClient.socket.close();
    expect((await client.readMessage('queued')).position).toBe(1);
  });

  test('an abandoned question leaves no timer', async () => {
    const expectedTimerCount = clock.getTimerCount();
    const client = await askQuestion();
    const queuedTimerCount = clock.getTimerCount();
    client.socket.terminate();
    await waitUntil(() => clock.getTimerCount() < queuedTimerCount);
    expect(clock.getTimerCount()).toBe(expectedTimerCount);
  });

  test('an unchanged position is repeated', async () => {
    const client = await askQuestion();
    clock.advanceTime(MAX_SILENCE_MS);
    expect(await client.drainMessages()).toEqual([{ type: 'queued', position: 1 }]);
  });

  test('an app of release 1.0 gets no queued event, and is refused before it would stall', async () => {
    const client = await askQuestion('127.0.0.2', false);
    clock.advanceTime(MAX_SILENCE_MS);
    expect([...client.firstEvents, ...(await client.drainMessages())]).toEqual([
      { type: 'error', errorCode: 'server_busy' },
    ]);
  });
});
