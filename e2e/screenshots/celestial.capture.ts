import { dispatchAction, getShownText, openApp, openTab, pressButton } from '../app';
import { test } from '../fixtures';
import { addSight, fillSightForm, openSights, STAR_SIGHTS } from '../sights';
import { captureScreen } from './captureScreen';

async function choosePosition(page, position) {
  await dispatchAction(page, { type: 'positionChoice/chooseManualPosition', payload: position });
}

async function openSunAndMoon(page, time) {
  await page.clock.setSystemTime(time);
  await openApp(page);
  await choosePosition(page, { lat: 25.25, lon: 55.27, portId: 'dubai' });
  await openTab(page, 'Tools');
  await pressButton(page, 'Sun & Moon');
}

async function scrollToText(page, text) {
  await getShownText(page, text).evaluate(element => element.scrollIntoView());
}

test('sun and moon', async ({ page }) => {
  await openSunAndMoon(page, '2027-01-28T05:40:00Z');
  await captureScreen(page, 'celestial-day');
  await scrollToText(page, /^Sunrise$/);
  await captureScreen(page, 'celestial-twilight');
  await scrollToText(page, /^No moonrise/);
  await captureScreen(page, 'celestial-moon');
});

test('polar day and night', async ({ page }) => {
  await openSunAndMoon(page, '2027-01-19T09:00:00Z');
  await choosePosition(page, { lat: -77.85, lon: 166.67 });
  await captureScreen(page, 'celestial-polar-day');
  await choosePosition(page, { lat: 78.22, lon: 15.63 });
  await captureScreen(page, 'celestial-polar-night');
  await scrollToText(page, /^Polar night/);
  await captureScreen(page, 'celestial-polar-twilight');
  await scrollToText(page, /^Time zone$/);
  await captureScreen(page, 'celestial-gibbous');
});

test('no position', async ({ page }) => {
  await page.clock.setSystemTime('2027-01-28T05:40:00Z');
  await openApp(page);
  await page.evaluate(() => window.preview.services.location.setPermission('blocked'));
  await openTab(page, 'Tools');
  await pressButton(page, 'Sun & Moon');
  await captureScreen(page, 'celestial-no-position');
  await pressButton(page, 'Star sights');
  await captureScreen(page, 'celestial-sights-no-position');
});

test('almanac', async ({ page }) => {
  await openSunAndMoon(page, '2027-02-10T05:24:36Z');
  await pressButton(page, 'Almanac');
  for (const name of ['Sun', 'Moon', 'Venus', 'Aries', 'Stars']) {
    await page.getByRole('radio', { name }).click();
    await captureScreen(page, `celestial-almanac-${name.toLowerCase()}`);
  }
});

test('sight reduction', async ({ page }) => {
  await openSunAndMoon(page, '2027-02-10T05:24:36Z');
  await pressButton(page, 'Star sights');
  await pressButton(page, 'Add a sight');
  await captureScreen(page, 'celestial-sight-form');
  await fillSightForm(page, ['052436', '31', '53.8']);
  await scrollToText(page, /^Sextant altitude$/);
  await captureScreen(page, 'celestial-sight-reading');
  await pressButton(page, 'See a worked example');
  await captureScreen(page, 'celestial-sight-plot');
  await scrollToText(page, 'Correct the altitude');
  await captureScreen(page, 'celestial-sight-corrections');
  await scrollToText(page, 'Solve the PZX triangle');
  await captureScreen(page, 'celestial-sight-triangle');
});

test('star fix', async ({ page }) => {
  await openSights(page);
  for (const sight of STAR_SIGHTS) await addSight(page, sight);
  await dispatchAction(page, {
    type: 'sightLog/setSightMotion',
    payload: { courseDeg: 0, speedKn: 0 },
  });
  await captureScreen(page, 'celestial-fix');
  await pressButton(page, 'Collapse the panel');
  await captureScreen(page, 'celestial-stars');
  await addSight(page, ['Deneb', '141402', '23', '59.1']);
  await addSight(page, ['Capella', '141040', '45', '18.9']);
  await captureScreen(page, 'celestial-fix-suspect');
});

test('morning stars and Polaris', async ({ page }) => {
  await openSights(page, '2027-01-19T20:00:00Z');
  await captureScreen(page, 'celestial-stars-morning');
  await addSight(page, ['Polaris', '141000', '25', '18.0']);
  await captureScreen(page, 'celestial-polaris');
  await pressButton(page, /Ho \d/);
  await scrollToText(page, /^Lat ≈/);
  await captureScreen(page, 'celestial-polaris-working');
});

test('sheets and dialogs of a fix', async ({ page }) => {
  await openSights(page);
  for (const sight of STAR_SIGHTS.slice(0, 2)) await addSight(page, sight);
  await pressButton(page, 'Use this fix');
  await page.getByRole('textbox', { name: 'Course' }).fill('135');
  await page.getByRole('textbox', { name: 'Speed' }).fill('14.5');
  await captureScreen(page, 'celestial-motion');
  await pressButton(page, 'Done');
  await pressButton(page, 'Use this fix');
  await captureScreen(page, 'celestial-use-fix');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete all sights');
  await captureScreen(page, 'celestial-delete');
});

test('meridian altitude', async ({ page }) => {
  await openSights(page, '2027-02-10T08:25:00Z');
  await pressButton(page, 'Add a sight');
  await fillSightForm(page, ['082000', '51', '0.7']);
  await page.getByRole('radio', { name: 'Meridian altitude' }).click();
  await pressButton(page, 'Plot the sight');
  await pressButton(page, /Ho \d/);
  await captureScreen(page, 'celestial-meridian');
  await scrollToText(page, 'Zenith distance');
  await captureScreen(page, 'celestial-meridian-working');
  await pressButton(page, 'Edit sight');
  await captureScreen(page, 'celestial-correction');
});

test('compass error', async ({ page }) => {
  await openSunAndMoon(page, '2027-02-10T05:24:36Z');
  await pressButton(page, 'Compass error');
  await page.getByRole('radio', { name: 'Magnetic' }).click();
  await pressButton(page, 'Now');
  await page.getByLabel('Compass bearing').fill('121');
  await captureScreen(page, 'celestial-compass-form');
  await pressButton(page, 'Find the error');
  await captureScreen(page, 'celestial-compass-plot');
});
