import { getShownText, openApp, openTab, pressButton, updatePreferences } from './app';
import { expect, test } from './fixtures';
import { openRadar, PICTURE_SCREENS } from './frame';
import { openVessel } from './lights';
import { importRoute, openPlanner } from './passages';
import { getTideCurve, openPort, openTools } from './tides';

const LANDSCAPE_PHONE = { width: 844, height: 390 };
const TABLETS = [
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
];
const HEADER_HEIGHT = 56;
const SHEET_HANDLE_HEIGHT = 20;

async function dragVertically(page, element, deltaY) {
  await element.hover();
  const { x, y, width, height } = await element.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + deltaY, { steps: 12 });
  await page.mouse.up();
}

function getSheetHandle(page) {
  return page.getByRole('button', { name: /^(Expand|Collapse) the panel$/ });
}

async function getSheetTop(page) {
  const { y, height } = await getSheetHandle(page).boundingBox();
  return Math.round(y + height - SHEET_HANDLE_HEIGHT);
}

for (const { name, open, pictureName } of PICTURE_SCREENS) {
  test(`the ${name} picture fits a phone in landscape and a tablet`, async ({ page }) => {
    await open(page);
    const picture = page.getByLabel(pictureName).last();

    for (const size of [LANDSCAPE_PHONE, ...TABLETS]) {
      await page.setViewportSize(size);
      await expect(async () => {
        await picture.evaluate(element => element.scrollIntoView({ block: 'nearest' }));
        await expect(picture).toBeInViewport({ ratio: 0.99, timeout: 1000 });
      }).toPass();
    }
  });
}

test('an inner header keeps its height at 320 wide in Arabic with 130% text', async ({ page }) => {
  await openApp(page);
  await openVessel(page, 'Power-driven, 50 m or more');
  await page.setViewportSize({ width: 320, height: 640 });

  await updatePreferences(page, { language: 'ar', textScale: 1.3 });

  await expect(async () => {
    const { y, height } = await page.getByRole('heading', { name: /سفينة/ }).first().boundingBox();
    expect(y + height).toBeLessThanOrEqual(HEADER_HEIGHT);
  }).toPass();
});

test('a truncated Latin title keeps its start in Arabic', async ({ page }) => {
  const routeName = 'Jebel Ali to Muscat by the Strait of Hormuz';
  await openPlanner(page);
  await importRoute(page, `${routeName}.csv`, 'Name,Lat,Lon\nA,25.1,54.9\nB,25.6,55.2');
  const title = page.getByRole('heading', { name: routeName });
  await title.waitFor();
  await page.setViewportSize({ width: 320, height: 640 });

  await updatePreferences(page, { language: 'ar' });

  await expect(async () => {
    const { isTruncated, startOffset } = await title.evaluate(element => {
      const range = document.createRange();
      range.selectNodeContents(element);
      return {
        isTruncated: element.scrollWidth > element.clientWidth,
        startOffset: range.getBoundingClientRect().left - element.getBoundingClientRect().left,
      };
    });
    expect(isTruncated).toBe(true);
    expect(startOffset).toBeCloseTo(0, 0);
  }).toPass({ timeout: 20_000 });
});

test('dragging the handle raises the sheet to the header', async ({ page }) => {
  await openRadar(page);

  await dragVertically(page, getSheetHandle(page), -300);

  await expect.poll(() => getSheetTop(page)).toBe(HEADER_HEIGHT);
});

test('dragging the content raises a resting sheet', async ({ page }) => {
  await openApp(page);
  await openVessel(page, 'Power-driven, 50 m or more');

  await dragVertically(page, getShownText(page, 'You are on her starboard bow'), -300);

  await expect.poll(() => getSheetTop(page)).toBe(HEADER_HEIGHT);
});

test('dragging the content lowers a raised sheet', async ({ page }) => {
  await openApp(page);
  await openVessel(page, 'Power-driven, 50 m or more');
  await getSheetHandle(page).hover();
  const expectedTop = await getSheetTop(page);
  await getSheetHandle(page).click();
  await expect.poll(() => getSheetTop(page)).toBe(HEADER_HEIGHT);

  await dragVertically(page, getShownText(page, 'You are on her starboard bow'), 300);

  await expect.poll(() => getSheetTop(page)).toBe(expectedTop);
});

test('Arabic puts the rail, the picture and the panel from right to left', async ({ page }) => {
  await openRadar(page);
  await page.setViewportSize(LANDSCAPE_PHONE);

  await updatePreferences(page, { language: 'ar' });

  const tab = await page.getByRole('tab', { name: 'الأدوات' }).boundingBox();
  const picture = await page.getByRole('img', { name: /رادار/ }).boundingBox();
  const panelControl = await page.getByRole('button', { name: 'البحث في الأهداف' }).boundingBox();
  expect(tab.x).toBeGreaterThanOrEqual(picture.x + picture.width);
  expect(picture.x).toBeGreaterThanOrEqual(panelControl.x + panelControl.width);
});

test('a tile label doubles at 200% text', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Tools');

  await updatePreferences(page, { textScale: 2 });

  await expect(getShownText(page, /^GPS radar$/)).toHaveCSS('font-size', '28px');
});

test('chart text doubles at 200% text', async ({ page }) => {
  await openTools(page);
  await pressButton(page, 'Tide ports');
  await openPort(page, 'Muscat');

  await updatePreferences(page, { textScale: 2 });

  await expect(getTideCurve(page).getByText('18', { exact: true }).first()).toHaveCSS(
    'font-size',
    '24px',
  );
});
