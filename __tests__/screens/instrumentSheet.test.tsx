import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  BackHandler,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  Text,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { LanguageScope } from '../../src/components/common/LanguageScope';
import { TextField } from '../../src/components/common/TextField';
import { DraggableSheet } from '../../src/components/frame/DraggableSheet';
import { InstrumentScreen } from '../../src/components/frame/InstrumentScreen';
import { ScreenOffsetContext } from '../../src/components/frame/KeyboardAvoidingScreen';
import { PaneContext } from '../../src/components/frame/pane';
import { useIsSheetAtRest } from '../../src/components/frame/sheet';
import { SetLanguageContext } from '../../src/i18n/useLanguage';
import { advanceTime, pressButton } from '../support/app';
import { LANDSCAPE_PHONE, setWindow } from '../support/window';

const UPRIGHT_PHONE = { width: 390, height: 844 };
const KEYBOARD_HEIGHT = 200;
const ZERO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

function RestIndicator() {
  return useIsSheetAtRest() && <Text>At rest</Text>;
}

async function renderInstrument(windowSize = UPRIGHT_PHONE, screenOffset = 0) {
  setWindow(windowSize);
  render(
    <GestureHandlerRootView>
      <SetLanguageContext value={jest.fn()}>
        <LanguageScope language="en">
          <NavigationContainer>
            <PaneContext value={{ role: 'single', width: windowSize.width, insets: ZERO_INSETS }}>
              <ScreenOffsetContext value={screenOffset}>
                <InstrumentScreen title="Plot" renderPicture={() => null}>
                  <TextField label="Course" value="" onChangeText={jest.fn()} />
                  <RestIndicator />
                </InstrumentScreen>
              </ScreenOffsetContext>
            </PaneContext>
          </NavigationContainer>
        </LanguageScope>
      </SetLanguageContext>
    </GestureHandlerRootView>,
  );
  await advanceTime(0);
}

/** Returns the outermost native view of the `componentType` that contains the text field. */
function getFieldContainer(componentType) {
  let element = screen.getByLabelText('Course');
  while (element.type !== componentType) element = element.parent;
  return element.find(child => typeof child.type === 'string');
}

describe.each([
  ['a sheet', UPRIGHT_PHONE, 0],
  ['a sheet below an alert', UPRIGHT_PHONE, 120],
  ['a side panel', LANDSCAPE_PHONE, 0],
])('with the keyboard open, %s that holds a text field', (_name, windowSize, screenOffset) => {
  beforeEach(async () => {
    await renderInstrument(windowSize, screenOffset);
    fireEvent(getFieldContainer(KeyboardAvoidingView), 'layout', {
      persist: jest.fn(),
      nativeEvent: { layout: { y: 0, height: windowSize.height - screenOffset } },
    });
    const endCoordinates = { screenY: windowSize.height - KEYBOARD_HEIGHT };
    await act(async () => {
      DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates });
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates });
    });
  });

  test('ends at the top of the keyboard', () => {
    expect(getFieldContainer(KeyboardAvoidingView)).toHaveStyle({
      paddingBottom: KEYBOARD_HEIGHT,
    });
  });

  test('shrinks to the remaining height, in which the field scrolls', () => {
    expect(getFieldContainer(DraggableSheet)).toHaveStyle({ flexShrink: 1 });
    expect(getFieldContainer(DraggableSheet)).toContainElement(getFieldContainer(ScrollView));
  });
});

describe('useIsSheetAtRest', () => {
  beforeEach(() => renderInstrument());

  test('is false until a collapsing sheet has stopped', async () => {
    await pressButton('Expand the panel');
    await advanceTime(1000);
    fireEvent.press(screen.getByRole('button', { name: 'Collapse the panel' }));
    expect(screen.queryByText('At rest')).toBeNull();

    await advanceTime(1000);

    expect(screen.getByText('At rest')).toBeOnTheScreen();
  });

  test('is false while the content is scrolled', () => {
    fireEvent.scroll(getFieldContainer(ScrollView), { nativeEvent: { contentOffset: { y: 40 } } });

    expect(screen.queryByText('At rest')).toBeNull();
  });
});

describe("Android's back button", () => {
  const backListeners = new Set();

  /** Returns false if the press is left to the system, which closes the only screen. */
  function pressBackButton() {
    return act(async () => [...backListeners].reverse().some(listener => listener()));
  }

  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    });
    await renderInstrument();
    await pressButton('Expand the panel');
  });

  afterEach(() => jest.restoreAllMocks());

  test('lowers a raised sheet and stays on the screen', async () => {
    expect(await pressBackButton()).toBe(true);
    expect(screen.getByRole('button', { name: 'Expand the panel' })).toBeCollapsed();
  });

  test('leaves the screen once the sheet rests', async () => {
    await pressBackButton();
    expect(await pressBackButton()).toBe(false);
  });
});
