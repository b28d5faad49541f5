import fc from 'fast-check';
import { envelopeSchema } from '../../protocol/feeds/envelope';
import * as feedsByName from '../../protocol/feeds/feeds';
import { instructorEventSchema } from '../../protocol/instructor';
import { WEATHER_REGIONS } from '../../src/domain/weather/weatherRegions';
import { assertProperty, mixWithJson } from '../support/assertProperty';
import { postFeedRequest, startTestServer } from '../support/server';

/** Sends `frame` on a new socket, and returns the replies. */
async function exchangeFrame(testServer, frame) {
  const { socket, drainMessages } = await testServer.connectClient();
  socket.send(frame);
  // The first `pong` can overtake the replies of an asynchronous handler.
  const replies = [...(await drainMessages()), ...(await drainMessages())];
  socket.close();
  return replies;
}

test('every frame that is not a message is refused, and its socket stays open', async () => {
  const testServer = await startTestServer();
  const frames = fc.oneof(fc.string({ unit: 'binary' }), fc.uint8Array(), fc.json({ maxDepth: 3 }));
  await assertProperty(
    fc.asyncProperty(frames, async frame => {
      expect(await exchangeFrame(testServer, frame)).toEqual([
        { type: 'error', errorCode: 'invalid_message' },
      ]);
    }),
  );
});

test('every ask message is answered in full or refused as invalid', async () => {
  const instructorModel = {
    async *streamAnswer() {
      yield 'Answer';
    },
  };
  const testServer = await startTestServer({
    environment: { INSTRUCTOR_MAX_QUESTIONS_PER_MINUTE: '1000' },
    sources: { instructorModel },
  });
  const words = fc.oneof(
    fc.constantFrom('Rule 17(a)', 'Rule 99', 'squat', 'القاعدة ١٥', 'constructor', '__proto__'),
    fc.string({ unit: 'binary' }),
  );
  const messages = fc.record({
    type: fc.constant('ask'),
    bookId: mixWithJson(fc.constantFrom('handling', 'constructor')),
    chapterId: mixWithJson(fc.constantFrom('handling-anchoring', '__proto__')),
    question: mixWithJson(fc.array(words).map(parts => parts.join(' '))),
    language: mixWithJson(fc.constantFrom('en', 'ar', undefined)),
  });
  await assertProperty(
    fc.asyncProperty(messages, async message => {
      const replies = await exchangeFrame(testServer, JSON.stringify(message));
      const events = instructorEventSchema.array().parse(replies);
      expect([['sources', 'token', 'done'], ['invalid_message']]).toContainEqual(
        events.map(event => event.errorCode ?? event.type),
      );
    }),
  );
});

test.each(Object.values(feedsByName))(
  'every request to $path is answered in its schema or refused as invalid',
  async feed => {
    const { baseUrl } = await startTestServer();
    const position = fc.record({
      lat: fc.integer({ min: -91, max: 91 }),
      lon: fc.integer({ min: -181, max: 181 }),
    });
    const positions = mixWithJson(fc.array(mixWithJson(position), { maxLength: 3 }));
    const region = mixWithJson(fc.constantFrom(...WEATHER_REGIONS));
    const requests = mixWithJson(fc.record({ points: positions, tiles: positions, region }));
    await assertProperty(
      fc.asyncProperty(requests, async request => {
        const { body } = await postFeedRequest(baseUrl, feed, request);
        const isValid = envelopeSchema
          .extend({ payload: feed.payloadSchema })
          .safeParse(body).success;
        return isValid || body.errorCode === 'invalid_request';
      }),
      30,
    );
  },
);
