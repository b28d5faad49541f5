import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer as createHttpServer } from 'node:http';
import { createServer as createTcpServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AisEncode } from 'ggencoder';
import { buildUpstreamBody } from './upstreamBodies';

export const LOOPBACK_ANSWER = 'Call the master if you are in any doubt.';
export const LOOPBACK_VESSEL = { mmsi: 470_123_000, lat: 25.37, lon: 55.12, sog: 12, cog: 90 };

const CHAT_CHUNK = { choices: [{ delta: { content: LOOPBACK_ANSWER }, finish_reason: 'stop' }] };

function serveRequest(request, response) {
  const url = new URL(request.url, 'http://127.0.0.1');
  if (url.pathname.startsWith('/missing')) {
    response.writeHead(404).end(JSON.stringify({ error: { code: 'model_not_found' } }));
  } else if (url.pathname === '/v1/chat/completions') {
    response.end(`data: ${JSON.stringify(CHAT_CHUNK)}\n\n`);
  } else {
    response.end(JSON.stringify(buildUpstreamBody(url, Date.now())));
  }
}

async function listenOnLoopback(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `127.0.0.1:${server.address().port}`;
}

/** Serves every source in its provider's format. `environment` directs a production server to them. */
export async function startLoopbackSources() {
  const httpServer = createHttpServer(serveRequest);
  const aisServer = createTcpServer(socket =>
    socket
      .on('error', () => {})
      .write(`${new AisEncode({ aistype: 1, ...LOOPBACK_VESSEL }).nmea}\r\n`),
  );
  const baseUrl = `http://${await listenOnLoopback(httpServer)}`;
  const environment = {
    CACHE_DIRECTORY: mkdtempSync(path.join(tmpdir(), 'rubban-cache-')),
    WEATHER_FORECAST_URL: baseUrl,
    WEATHER_MARINE_URL: baseUrl,
    WEATHER_QUOTA_FACTOR: '100',
    AIS_TCP_ADDRESS: await listenOnLoopback(aisServer),
    ADSB_URL: `${baseUrl}/aircraft.json`,
    ADSB_CREDIT: 'Loopback receiver',
    ORBITAL_ELEMENTS_URL: `${baseUrl}/gp.php`,
    INSTRUCTOR_BASE_URL: `${baseUrl}/v1`,
    INSTRUCTOR_MODEL: 'test-model',
  };

  function stopSources() {
    httpServer.close().closeAllConnections();
    aisServer.close();
    rmSync(environment.CACHE_DIRECTORY, { recursive: true, force: true });
  }

  return { baseUrl, environment, stopSources };
}
