import { dispatchAction, openApp, openTab, pressButton } from './app';

/** Body, UT and sextant altitude from 24°31.7′N 058°33.2′E, each about 0.5′ too large. */
export const STAR_SIGHTS = [
  ['Betelgeuse', '140912', '30', '51.5'],
  ['Schedar', '141205', '54', '55.6'],
  ['Fomalhaut', '141531', '20', '10.1'],
];

export async function openSights(page, time = '2027-01-19T14:16:00Z') {
  await page.clock.setSystemTime(time);
  await openApp(page);
  await dispatchAction(page, {
    type: 'positionChoice/chooseManualPosition',
    payload: { lat: 24.5, lon: 58.5 },
  });
  await openTab(page, 'Tools');
  await pressButton(page, 'Star sights');
}

export async function fillSightForm(page, [time, degrees, minutes]) {
  const texts = {
    'Time (UT)': time,
    Degrees: degrees,
    Minutes: minutes,
    'Index error': '0',
    'Height of eye': '18',
  };
  for (const [name, text] of Object.entries(texts))
    await page.getByRole('textbox', { name }).fill(text);
}

export async function addSight(page, [bodyName, ...reading]) {
  await pressButton(page, 'Add a sight');
  await pressButton(page, 'Body');
  const option = page.getByRole('radio', { name: `${bodyName} Altitude` });
  // A click can miss while the sheet slides in and scrolls.
  await option.dispatchEvent('click');
  await option.waitFor({ state: 'detached' });
  await fillSightForm(page, reading);
  await pressButton(page, 'Plot the sight');
}
