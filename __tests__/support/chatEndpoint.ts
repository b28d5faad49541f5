import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

const openServers = [];

afterEach(() => {
  for (const server of openServers.splice(0)) server.close().closeAllConnections();
});

export function formatEvent(data) {
  return `data: ${typeof data === 'string' ? data : JSON.stringify(data)}\n\n`;
}

export function formatChunk(delta, finishReason = null) {
  return formatEvent({ choices: [{ index: 0, delta, finish_reason: finishReason }] });
}

/** Starts a loopback chat-completions endpoint whose responses the test writes. */
export async function startChatEndpoint() {
  const server = createServer().listen(0, '127.0.0.1');
  openServers.push(server);
  await once(server, 'listening');

  async function waitForRequest() {
    const [request, response] = await once(server, 'request');
    response.setHeader('Content-Type', 'text/event-stream');
    return { request, response, closePromise: once(response, 'close'), body: await json(request) };
  }

  return { baseUrl: `http://127.0.0.1:${server.address().port}/v1`, waitForRequest };
}
