import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { advanceTime, launchApp, pressButton, pressElement, pressRadio } from '../../support/app';
import { enableReduceMotion } from '../../support/enableReduceMotion';
import { listDrawnLights, openVessel, searchVessels, setBearing } from '../../support/lights';
import { openTabFromRail } from '../../support/rail';
import { renderAllTiles } from '../../support/tileList';

test('an Arabic query finds a vessel while the app is in English', async () => {
  await searchVessels('الالغام');

  expect(screen.getByText('2 vessel types')).toBeOnTheScreen();
  expect(screen.getByText('Mine clearance')).toBeOnTheScreen();
});

test('a vessel not under command loses her sidelight when she stops', async () => {
  await openVessel('Not under command');

  await pressElement(screen.getByRole('switch', { name: /Making way/ }));

  expect(listDrawnLights()).toEqual(['allRound', 'allRound']);
  expect(screen.getByLabelText('You see red over red')).toBeOnTheScreen();
});

test('there is no switch where making way does not change the lights', async () => {
  await openVessel('Pilot vessel');

  expect(screen.queryByRole('switch')).toBeNull();
});

test('the day view shows her shape instead of her lights', async () => {
  await openVessel('Constrained by her draught');

  await pressRadio('Day');

  expect(listDrawnLights()).toEqual([]);
  expect(screen.getByLabelText('Cylinder')).toBeOnTheScreen();
});

test("from astern, a dredger's port-side balls are listed on the left", async () => {
  await openVessel('Dredging, with an obstruction');
  await pressRadio('Day');

  setBearing(180);

  expect(screen.getByText(/^From left to right: ball over ball;/)).toBeOnTheScreen();
});

test('the mine-clearance balls are described as a triangle', async () => {
  await launchApp();

  await pressButton(/^Day shapes/);
  await renderAllTiles();

  expect(screen.getAllByText(/^Three balls in a triangle/)).toHaveLength(2);
});

test('an air-cushion vessel flashes twice a second', async () => {
  await openVessel('Air-cushion vessel');
  const samples = [];

  for (let index = 0; index < 4; index++) {
    samples.push(Number(listDrawnLights().includes('flashing')));
    await advanceTime(250);
  }

  expect(samples.join('')).toMatch(/^(0101|1010)$/);
});

test('a flashing light is steady while its screen is out of focus', async () => {
  await openVessel('Air-cushion vessel');
  await openTabFromRail('Settings');

  for (let index = 0; index < 2; index++) {
    expect(listDrawnLights()).toContain('flashing');
    await advanceTime(250);
  }
});

test('under Reduce Motion a covered scene is never display: none, which clears it on iOS', async () => {
  await openVessel('Power-driven, 50 m or more');
  enableReduceMotion();
  const scene = screen.getByRole('img', { name: /^You see/ });

  await pressElement(await screen.findByText(/^Open Rule.23/));

  const displayValues = [];
  for (let view = scene; view; view = view.parent)
    displayValues.push(StyleSheet.flatten(view.props.style)?.display);
  expect(screen.queryByRole('img', { name: /^You see/ })).toBeNull();
  expect(displayValues).not.toContain('none');
});

test('a bearing change re-renders nothing outside the diagrams and their readout', async () => {
  await openVessel('Power-driven, 50 m or more');
  const getTextStyles = () =>
    ['Underway · Rule 23(a)', 'Lights only', 'Her lights'].map(
      text => screen.getByText(text).props.style,
    );
  const expectedStyles = getTextStyles();

  setBearing(200);

  getTextStyles().forEach((style, index) => expect(style).toBe(expectedStyles[index]));
});

test('a vessel links to her fog signal', async () => {
  await openVessel('Vessel being towed');

  await pressButton(/1 prolonged blast, then 3 short blasts/);

  expect(screen.getByRole('button', { name: 'Open Rule 35(e)' })).toBeOnTheScreen();
});

test('a vessel and her day shape can each be bookmarked', async () => {
  const { store } = await openVessel('Constrained by her draught');

  await pressButton('Add bookmark');
  await pressButton('Cylinder');
  await pressButton('Add bookmark');

  expect(Object.keys(store.getState().bookmarks)).toEqual([
    'vessel:constrained-by-draught',
    'shape:cylinder',
  ]);
});

test('a day shape links to the lights that replace it at night', async () => {
  await launchApp();
  await pressButton(/^Day shapes/);
  await renderAllTiles();
  await pressButton('Aground');

  await pressButton('Aground, under 50 m');

  expect(listDrawnLights()).toEqual(['allRound', 'allRound', 'anchor']);
});

test('one degree abaft 112° the sternlight replaces the sidelight', async () => {
  await openVessel('Power-driven, 50 m or more');
  setBearing(112);
  expect(screen.getByLabelText('Starboard sidelight, in sight')).toBeOnTheScreen();

  await pressButton('One degree more');

  expect(screen.getByLabelText('Sternlight, in sight')).toBeOnTheScreen();
  expect(screen.getByLabelText('Starboard sidelight, not in sight')).toBeOnTheScreen();
});

test('from her port beam, her bow points to the left', async () => {
  await openVessel('Power-driven, 50 m or more');

  await pressButton('Port');

  expect(listDrawnLights()).toContain('portSidelight');
  expect(screen.getByText('Her bow points to your left')).toBeOnTheScreen();
});
