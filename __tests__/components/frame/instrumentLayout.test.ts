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

test('a sheet fitted to short content cannot be raised', () => {
  const { sheet } = computeInstrumentLayout({ ...PORTRAIT, maxContentHeight: 100 });
  expect(sheet).toMatchObject({ restingHeight: 154, expandedHeight: 154 });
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
