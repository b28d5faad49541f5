export async function dispatchAction(page, action) {
  await page.evaluate(value => window.preview.store.dispatch(value), action);
}

export async function updatePreferences(page, settings) {
  await dispatchAction(page, { type: 'preferences/updatePreferences', payload: settings });
}

/** Call before `openApp`. With null, the app has no server. */
export async function setServerUrl(page, serverUrl) {
  await page.addInitScript(url => {
    // The root element does not exist yet. It is parsed before the bundle runs.
    new MutationObserver(() => {
      if (url) document.documentElement.dataset.serverUrl = url;
      else delete document.documentElement.dataset.serverUrl;
    }).observe(document, { childList: true });
  }, serverUrl);
}

/** Call before `openApp`, so that every run draws the same questions. */
export async function seedRandom(page) {
  await page.addInitScript(() => {
    // The Park–Miller generator. An init script cannot import `createSeededRandom`.
    const MODULUS = 2 ** 31 - 1;
    let state = 1;
    Math.random = () => (state = (state * 48_271) % MODULUS) / MODULUS;
  });
}

/** Opens the app on the Study tab, past the welcome page. */
export async function openApp(page) {
  await page.goto('/app');
  await page.waitForFunction(() => window.preview);
  await updatePreferences(page, { hasSeenWelcome: true });
  await page.getByRole('tablist').waitFor();
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

/** Presses the first button whose name contains `name`. */
export async function pressButton(page, name) {
  await page.getByRole('button', { name }).first().click();
}

/** Finds text on the screen in front. Covered screens stay in the document. */
export function getShownText(page, text) {
  return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).first();
}

export function getAnswerOptions(page) {
  return page.getByRole('radiogroup', { name: /^(Answers|الإجابات)$/ }).getByRole('radio');
}
