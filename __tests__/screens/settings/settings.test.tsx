import { screen } from '@testing-library/react-native';
import { COLORS_BY_THEME } from '../../../src/styles/colors';
import { launchApp, openTab, pressButton, pressRadio } from '../../support/app';
import { openTabFromRail } from '../../support/rail';

async function changeSetting(rowName, optionName) {
  await launchApp();
  await openTab('Settings');
  await pressButton(rowName);
  await pressRadio(optionName);
}

test('the night theme turns text red', async () => {
  await changeSetting(/^Theme/, /^Night/);

  expect(screen.getByText('Appearance')).toHaveStyle({ color: COLORS_BY_THEME.night.text });
});

test('the text size setting enlarges text', async () => {
  await changeSetting(/^Text size/, '200%');

  expect(screen.getByText('Appearance')).toHaveStyle({ fontSize: 32 });
});

describe('"Reset progress"', () => {
  async function requestReset() {
    const { store } = await launchApp();
    await pressButton(/41 rules/);
    await pressButton(/Look-out/);
    await pressButton('Add bookmark');
    await openTabFromRail('Settings');
    await pressButton(/^Reset progress/);
    return store;
  }

  test('changes nothing when cancelled', async () => {
    const store = await requestReset();

    await pressButton('Cancel');

    expect(store.getState().readRuleIds).toEqual(['rule-5']);
  });

  test('erases progress when confirmed', async () => {
    const store = await requestReset();

    await pressButton('Erase my progress');

    expect(store.getState().readRuleIds).toEqual([]);
  });

  test('keeps bookmarks', async () => {
    const store = await requestReset();

    await pressButton('Erase my progress');

    expect(Object.keys(store.getState().bookmarks)).toEqual(['rule:rule-5']);
  });
});
