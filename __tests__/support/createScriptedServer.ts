/** A server transport whose sockets a test drives, for tests that run on a fake clock. */
export function createScriptedServer() {
  const sockets = [];

  class ScriptedWebSocket extends EventTarget {
    readyState = 0;
    sentMessages = [];

    constructor() {
      super();
      sockets.push(this);
    }

    send(text) {
      this.sentMessages.push(JSON.parse(text));
    }

    close() {
      this.readyState = 3;
      this.dispatchEvent(new Event('close'));
    }

    acceptConnection() {
      this.readyState = 1;
      this.dispatchEvent(new Event('open'));
    }

    deliverMessage(message) {
      this.dispatchEvent(Object.assign(new Event('message'), { data: JSON.stringify(message) }));
    }
  }

  return { baseUrl: 'http://127.0.0.1', fetch: jest.fn(), WebSocket: ScriptedWebSocket, sockets };
}
