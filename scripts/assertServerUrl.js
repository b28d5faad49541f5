// JavaScript, because Metro loads its configuration without a TypeScript loader.

/** Throws unless `serverUrl`, from app.json, is null or an address that the build may use. */
function assertServerUrl(serverUrl, { isRelease }) {
  if (serverUrl === null) return;
  const prefix = `serverUrl in app.json is ${JSON.stringify(serverUrl)}`;
  if (!/^https?:\/\/[^\s?#]+$/.test(serverUrl) || !URL.canParse(serverUrl)) {
    throw new Error(`${prefix}; expected null or a URL such as "https://rubban.example.org"`);
  }
  if (isRelease && !serverUrl.startsWith('https://')) {
    throw new Error(`${prefix}; a release build requires https://, or null for no server`);
  }
}

module.exports = { assertServerUrl };
