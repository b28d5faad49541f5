import { computeInstrumentLayout } from '../../../src/components/frame/instrumentLayout';

const PORTRAIT = {
  width: 390,
  height: 844,
  safeInsets: { top: 47, bottom: 34, left: 0, right: 0 },
  placement: 'bottom',
  restingFraction: 0.5,
  footerHeight: 34,
};
const LANDSCAPE = {
  ...PORTRAIT,
  width: 844,
  height: 390,
  safeInsets: { top: 0, bottom: 21, left: 47, right: 47 },
};

test('the uncovered part of the picture lies between the header and the resting sheet', () => {
  const { height, insets } = computeInstrumentLayout(PORTRAIT).picture;
  expect([insets.top, height - insets.bottom]).toEqual([47 + 56, 422]);
});

test('an expanded sheet stops below the header', () => {
  expect(computeInstrumentLayout(PORTRAIT).sheet.expandedHeight).toBe(844 - 47 - 56);
});

test('the sheet takes the height that a picture of fixed proportions leaves', () => {
  const { sheet } = computeInstrumentLayout({ ...PORTRAIT, pictureAspectRatio: 2 });
  expect(sheet.restingHeight).toBe(844 - 47 - 56 - 195);
});

test.each([
  [100, 422],
  [500, 20 + 500 + 34],
  [2000, 844 - 47 - 56],
])('a sheet fitted to a contentHeight of %i expands to %i', (contentHeight, expandedHeight) => {
  const { sheet } = computeInstrumentLayout({ ...PORTRAIT, isSheetFitted: true, contentHeight });
  expect(sheet).toMatchObject({ restingHeight: 422, expandedHeight });
});

test('a fixed sheet cannot be raised', () => {
  const { sheet } = computeInstrumentLayout({ ...PORTRAIT, isSheetFixed: true });
  expect(sheet).toMatchObject({ restingHeight: 422, expandedHeight: 422 });
});

test('a tall footer leaves some content in view', () => {
  const { sheet } = computeInstrumentLayout({ ...PORTRAIT, footerHeight: 420 });
  expect(sheet.restingHeight).toBeGreaterThan(420 + 48);
});

test.each([
  ['right', { left: 47, right: 0 }],
  ['left', { left: 0, right: 47 }],
])('beside a %s panel the picture has the full height and the outer inset', (placement, insets) => {
  const { picture, sheet } = computeInstrumentLayout({ ...LANDSCAPE, placement });
  expect(picture).toMatchObject({ width: 844 - sheet.width, height: 390, insets });
});

test('without a sheet the picture fills the screen', () => {
  const { picture } = computeInstrumentLayout({ ...LANDSCAPE, placement: 'none' });
  expect(picture).toMatchObject({ width: 844, height: 390, insets: { top: 56, bottom: 21 } });
});
