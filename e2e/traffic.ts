const LOOPBACK_HOST = '127.0.0.1';
const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/i;
/** A position finer than 0.1° would have two decimals. */
const PRECISE_NUMBER = /\d\.\d\d/;

/** Returns a list that grows by each request and frame sent, other than for the preview's files. */
export function recordTraffic(context, previewUrl) {
  const records = [];

  function addRecord(address, body) {
    const url = new URL(address);
    if (url.host !== '' && url.host !== new URL(previewUrl).host) records.push({ url, body });
  }

  context.on('request', request => addRecord(request.url(), request.postData() ?? ''));
  context.on('page', page =>
    page.on('websocket', socket => {
      addRecord(socket.url(), '');
      socket.on('framesent', frame => addRecord(socket.url(), String(frame.payload)));
    }),
  );
  return records;
}

/** Returns the records that go to another host, or carry an identifier or an exact position. */
export function listPrivacyViolations(records) {
  return records
    .filter(({ url, body }) => {
      // A player id is random and lasts for one challenge. A server id names the server's run.
      const sentText = url.pathname + url.search + body.replace(/"(player|server)Id":"[^"]*"/g, '');
      return url.hostname !== LOOPBACK_HOST || UUID.test(sentText) || PRECISE_NUMBER.test(sentText);
    })
    .map(({ url, body }) => `${url} ${body}`);
}
