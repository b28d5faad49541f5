const DEV_SERVER_PORT = 3000;

/**
 * Returns the server's base URL, or null for a build that has none. `configuredUrl` is `serverUrl`
 * from app.json. `debugBundleUrl` is where a debug build loaded its code from; null in a release.
 */
export function resolveServerUrl(
  configuredUrl: string | null,
  debugBundleUrl: string | null,
): string | null {
  if (configuredUrl !== null) return configuredUrl.replace(/\/+$/, '');
  if (debugBundleUrl === null) return null;
  const metroHost = /^https?:\/\/([^/]+?)(?::\d+)?\//.exec(debugBundleUrl)?.[1] ?? 'localhost';
  return `http://${metroHost}:${DEV_SERVER_PORT}`;
}
