import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, StatusBar, StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { AppText } from '../../src/components/common/AppText';
import { PaletteScope } from '../../src/components/frame/PaletteScope';
import { COLORS_BY_THEME } from '../../src/styles/colors';
import { ThemeContext } from '../../src/styles/theme';
import { launchApp, openTab, pressButton, pressRadio } from '../support/app';
import { LANDSCAPE_PHONE, setWindow } from '../support/window';

const VESSEL_NAME = 'Power-driven, 50 m or more';
const ZERO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

async function openRuleList() {
  await launchApp();
  await pressButton(/41 rules/);
}

async function openRule() {
  await openRuleList();
  await pressButton(/Crossing situation/);
}

async function openLightsList() {
  await launchApp();
  await pressButton(/^Lights/);
}

async function openVessel() {
  await openLightsList();
  await pressButton(new RegExp(`^${VESSEL_NAME}`));
}

function countTabs() {
  return screen.queryAllByRole('tab').length;
}

function getStatusBarStyle() {
  return screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle;
}

function sumAncestorStyles(element, property) {
  if (!element) return 0;
  const style = typeof element.type === 'string' ? StyleSheet.flatten(element.props.style) : {};
  return (style?.[property] ?? 0) + sumAncestorStyles(element.parent, property);
}

afterEach(() => {
  initialWindowMetrics.insets = ZERO_INSETS;
});

describe('the header', () => {
  test('of a tab root has the language chip', async () => {
    await launchApp();
    expect(screen.getByRole('button', { name: 'Switch to Arabic' })).toHaveTextContent('ENAR');
  });

  test('of an inner screen has a one-button language switch', async () => {
    await openRuleList();
    expect(screen.getByRole('button', { name: 'Switch to Arabic' })).toHaveTextContent('ع');
  });

  test.each([
    { name: 'repeats a truncated title in the page', height: 52, addedCount: 1 },
    { name: 'does not repeat a title that exactly fits', height: 26, addedCount: 0 },
  ])('$name', async ({ height, addedCount }) => {
    await openVessel();
    const countTitles = () =>
      screen.getAllByText(VESSEL_NAME, { includeHiddenElements: true }).length;
    const expectedCount = countTitles() + addedCount;

    fireEvent(screen.getByRole('heading', { name: VESSEL_NAME }), 'layout', {
      nativeEvent: { layout: { width: 222, height } },
    });

    expect(countTitles()).toBe(expectedCount);
  });
});

describe('the status bar', () => {
  test.each([
    ['light', 'the band', launchApp],
    ['dark', 'a light page', openRuleList],
    ['light', 'a night scene', openVessel],
  ])('has %s icons over %s', async (expectedShade, _ground, openScreen) => {
    await openScreen();
    expect(getStatusBarStyle()).toBe(`${expectedShade}-content`);
  });

  test('has dark icons over a day scene', async () => {
    await openVessel();
    await pressRadio('Day');
    expect(getStatusBarStyle()).toBe('dark-content');
  });
});

describe('the tab bar', () => {
  test('shows under an inner page without a footer', async () => {
    await openRuleList();
    expect(countTabs()).toBe(5);
  });

  test.each([
    ['a footer', openRule],
    ['a resting sheet', openVessel],
  ])('is hidden under %s', async (_part, openScreen) => {
    await openScreen();
    expect(countTabs()).toBe(0);
  });

  test('is hidden before the transition to a screen with a footer starts', async () => {
    await openRuleList();
    fireEvent.press(screen.getByRole('button', { name: /Crossing situation/ }));
    expect(countTabs()).toBe(0);
  });

  test('returns with the previous screen', async () => {
    await openRule();
    await pressButton('Back');
    expect(countTabs()).toBe(5);
  });

  test.each([
    [699, 0],
    [700, 5],
  ])('at %i points wide leaves %i tabs beside a footer', async (width, expectedTabCount) => {
    setWindow({ width, height: 1000 });
    await openRule();
    expect(countTabs()).toBe(expectedTabCount);
  });
});

describe('the sheet', () => {
  test('is raised by its handle, without a drag', async () => {
    await openVessel();
    await pressButton('Expand the panel');
    expect(screen.getByRole('button', { name: 'Collapse the panel' })).toBeExpanded();
  });

  test('hides the picture that it covers from screen readers', async () => {
    await openVessel();
    await pressButton('Expand the panel');
    expect(screen.queryByRole('img', { name: /^You see/ })).toBeNull();
  });

  test('rises with the keyboard', async () => {
    await openVessel();
    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
    expect(screen.getByRole('button', { name: 'Collapse the panel' })).toBeExpanded();
  });

  test('stays below the picture on an upright tablet', async () => {
    await openVessel();
    setWindow({ width: 820, height: 1180 });
    expect(screen.getByRole('button', { name: 'Expand the panel' })).toBeOnTheScreen();
  });

  test('becomes a side panel without remounting its content', async () => {
    await openVessel();
    const control = screen.getByRole('radio', { name: 'Day' });

    setWindow(LANDSCAPE_PHONE);

    expect(screen.queryByRole('button', { name: 'Expand the panel' })).toBeNull();
    expect(control).toBeOnTheScreen();
  });
});

describe('in landscape', () => {
  test.each([
    ['the band', launchApp, 'Switch to Arabic'],
    ['the header', openRuleList, 'Switch to Arabic'],
    ['a page', openRuleList, /Crossing situation/],
    ['a list', openLightsList, new RegExp(`^${VESSEL_NAME}`)],
    ['a footer', openRule, /^Quiz me/],
    ['a side panel', openVessel, /prolonged/i],
  ])('%s keeps clear of the notch', async (_part, openScreen, name) => {
    initialWindowMetrics.insets = { ...ZERO_INSETS, right: 47 };
    setWindow(LANDSCAPE_PHONE);
    await openScreen();
    expect(sumAncestorStyles(screen.getAllByRole('button', { name })[0], 'paddingRight')).toBe(47);
  });

  test('a modal does not turn an iPhone back to portrait', async () => {
    await launchApp();
    await openTab('Settings');
    await pressButton(/^Theme/);
    expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
  });
});

test.each([
  ['light', 'dark'],
  ['night', 'night'],
])('a dark scope in the %s theme has the %s palette', (name, expectedName) => {
  render(
    <ThemeContext value={{ name, colors: COLORS_BY_THEME[name], textScale: 1 }}>
      <PaletteScope palette="dark">
        <AppText>Holding</AppText>
      </PaletteScope>
    </ThemeContext>,
  );
  expect(screen.getByText('Holding')).toHaveStyle({ color: COLORS_BY_THEME[expectedName].text });
});
