// Serves the browser preview: a phone frame at / and the app alone at /app.
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http, { type IncomingMessage, type ServerResponse } from 'node:http';
import path from 'node:path';
import { runServer } from 'metro';
import { DEV_SERVER_PORT, PREVIEW_PORT } from '../ports';
import { loadPreviewConfig } from './metroConfig';

const HOST = '127.0.0.1';
const BUNDLE_PATH = '/dev/preview/index.bundle?platform=web&dev=true';
const PAGE_FILES: Record<string, string> = { '/': 'frame.html', '/app': 'app.html' };

function servePage(request: IncomingMessage, response: ServerResponse, next: () => void): void {
  const fileName = PAGE_FILES[new URL(request.url ?? '/', `http://${HOST}`).pathname];
  if (!fileName) return next();
  const html = readFileSync(path.join(__dirname, fileName), 'utf8')
    .replace('%BUNDLE_PATH%', BUNDLE_PATH)
    .replace('%SERVER_URL%', `http://${HOST}:${DEV_SERVER_PORT}`);
  response.setHeader('Content-Type', 'text/html; charset=utf-8');
  response.end(html);
}

/** Waits without a timeout. `fetch` rejects after 300 s, which a slow machine's build exceeds. */
async function waitForBuild(bundleUrl: string): Promise<void> {
  const [response] = await once(http.request(bundleUrl, { method: 'HEAD' }).end(), 'response');
  response.resume();
}

async function startPreview(): Promise<void> {
  const config = await loadPreviewConfig(PREVIEW_PORT);
  await runServer(config, { host: HOST, watch: true, unstable_extraMiddleware: [servePage] });
  const previewUrl = `http://${HOST}:${PREVIEW_PORT}`;
  console.log('Building the preview. The first build takes a minute or more.');
  await waitForBuild(previewUrl + BUNDLE_PATH);
  console.log(`Rubban preview: ${previewUrl}`);
}

void startPreview();
