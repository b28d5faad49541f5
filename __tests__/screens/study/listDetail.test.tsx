import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, pressButton, pressRadio } from '../../support/app';
import { LANDSCAPE_TABLET, PHONE, setWindow } from '../../support/window';

function expectSelection(itemName, title) {
  expect(screen.getByRole('button', { name: itemName, selected: true })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
}

beforeEach(() => setWindow(LANDSCAPE_TABLET));

test.each([
  ['rule', /41 rules/, /^Responsibility/, 'Rule 2'],
  ['vessel', /^Lights/, /^Power-driven, under 50 m/, 'Power-driven, under 50 m'],
  ['shape', /^Day shapes/, /^Not under command/, 'Not under command'],
  ['sound', /^Sound signals/, /^Doubt signal/, /^Doubt signal/],
  ['buoy', /IALA A and B/, /^Starboard/, /^Starboard/],
  ['flag', /Meanings and phonetics/, /^Flag G/, /^Flag G/],
])('a tablet shows the selected %s beside its list', async (_, topicName, itemName, title) => {
  await launchApp();
  await pressButton(topicName);

  await pressButton(itemName);

  expectSelection(itemName, title);
});

test('the pager moves the selection in the list', async () => {
  await launchApp();
  await pressButton(/Meanings and phonetics/);

  await pressButton('Next flag or signal');

  expectSelection(/^Flag B/, /^Flag B/);
});

test('a link to a signal opens it beside the list of signals', async () => {
  await launchApp();
  await pressButton(/Annex IV, illustrated/);
  await pressButton('Flags N over C');

  await pressButton('See the flags');

  expectSelection('Signal NC', 'Signal NC');
});

test.each([
  ['tablet to phone', LANDSCAPE_TABLET, PHONE],
  ['phone to tablet', PHONE, LANDSCAPE_TABLET],
])('a resize from %s keeps the search text', async (_, initialWindow, nextWindow) => {
  setWindow(initialWindow);
  await launchApp();
  await pressButton(/^Lights/);
  fireEvent.changeText(screen.getByLabelText('Vessel or light'), 'trawl');

  setWindow(nextWindow);

  expect(screen.getByDisplayValue('trawl')).toBeOnTheScreen();
});

test('a resize to a phone keeps the signal that was selected after a link', async () => {
  await launchApp();
  await pressButton(/Annex IV, illustrated/);
  await pressButton('Flags N over C');
  await pressButton('See the flags');
  await pressRadio('Flags');
  await pressButton(/^Flag G/);

  setWindow(PHONE);

  expect(screen.getByRole('heading', { name: /^Flag G/ })).toBeOnTheScreen();
});

test('a change of region selects the equivalent mark', async () => {
  await launchApp();
  await pressButton(/IALA A and B/);
  await pressButton(/^Starboard/);

  await pressRadio('IALA B');

  expectSelection(/^Fl R/, /^Starboard/);
});

test('only a rule that the user selected counts as read', async () => {
  const { store } = await launchApp();
  await pressButton(/41 rules/);

  await pressButton(/^Responsibility/);

  expect(store.getState().readRuleIds).toEqual(['rule-2']);
});
