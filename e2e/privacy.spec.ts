import { openApp, openTab, pressButton } from './app';
import { expect, test } from './fixtures';

const OFFLINE_FEATURES = {
  Study: [
    /^Rules/,
    /^Lights/,
    /^Day shapes/,
    /^Sound signals/,
    /^Buoys/,
    /^Flags/,
    /^Glossary/,
    /^Search$/,
  ],
  Books: ['Start reading', 'Celestial Navigation'],
  Quiz: [
    'Stats',
    'Mock exam',
    'Flashcards',
    'Simulator',
    'Oral examiner',
    'Radar plotting',
    'Timed',
  ],
  Tools: ['Anchor watch', 'Tides', 'Sun & Moon', 'VHF directory', 'Morse trainer', 'Converter'],
};

for (const [tabName, buttonNames] of Object.entries(OFFLINE_FEATURES)) {
  test(`the offline features of ${tabName} send nothing`, async ({ page, traffic }) => {
    await openApp(page);
    // With a position, the Tools home refreshes its forecast.
    await page.evaluate(() => window.preview.services.location.setPermission('denied'));
    await openTab(page, tabName);

    for (const buttonName of buttonNames) {
      await pressButton(page, buttonName);
      await pressButton(page, /^(Back|Close)$/);
    }

    expect(traffic).toEqual([]);
  });
}

for (const [toolName, feedName] of [
  ['GPS radar', 'vessels'],
  ['Weather', 'weather'],
]) {
  test(`${toolName} does not send the exact position`, async ({ page }) => {
    await openApp(page);
    await page.evaluate(() =>
      window.preview.services.location.updateReading({ lat: 25.3217, lon: 55.1234 }),
    );

    const request = page.waitForRequest(`**/feeds/${feedName}*`);
    await openTab(page, 'Tools');
    await pressButton(page, toolName);

    expect((await request).postData()).not.toMatch(/25\.32|55\.12/);
  });
}
