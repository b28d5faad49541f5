import NativeSlider from '@react-native-community/slider';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppText, TextSpan } from '../../src/components/common/AppText';
import { Button } from '../../src/components/common/Button';
import { Slider } from '../../src/components/common/Slider';
import { SwitchRow } from '../../src/components/common/SwitchRow';
import { DAY_MS } from '../../src/domain/time';
import { advanceTime } from '../support/app';
import { createTouchEvent, tapButton, tapElement } from '../support/taps';

let actionNames;

beforeEach(() => {
  actionNames = [];
  const createHandler = name => () => actionNames.push(name);
  render(
    <>
      <Button label="Open" onPress={createHandler('Open')} />
      <Button label="Erase" onPress={createHandler('Erase')} />
      <Button label="Dot" isRepeatable onPress={createHandler('Dot')} />
      <Button label="Dash" isRepeatable onPress={createHandler('Dash')} />
      <SwitchRow title="Switch" isOn onChange={createHandler('Switch')} />
      <AppText>
        <TextSpan role="link" onPress={createHandler('Link')}>
          Link
        </TextSpan>
      </AppText>
      <Slider
        label="Radius"
        value={1}
        valueText="1"
        min={0}
        max={9}
        onChange={createHandler('Slider')}
      />
    </>,
  );
});

function tapSlider() {
  const slider = screen.UNSAFE_getByType(NativeSlider);
  fireEvent(screen.getByRole('adjustable'), 'startShouldSetResponderCapture', createTouchEvent());
  fireEvent(slider, 'valueChange', 5);
  fireEvent(slider, 'slidingComplete', 5);
}

describe('the second tap of a double tap', () => {
  test.each([
    ['button', 'Open'],
    ['button', 'Erase'],
    ['button', 'Dot'],
    ['switch', 'Switch'],
    ['link', 'Link'],
  ])('does not press the %s "%s"', async (role, name) => {
    await tapButton('Open');
    await tapElement(screen.getByRole(role, { name }));
    expect(actionNames).toEqual(['Open']);
  });

  test('does not move a slider', async () => {
    await tapButton('Open');
    tapSlider();
    expect(actionNames).toEqual(['Open']);
  });

  test('does not press a button that replaces a repeatable one', async () => {
    await tapButton('Dot');
    await tapButton('Erase');
    expect(actionNames).toEqual(['Dot']);
  });

  test('is ignored 25 points from the first', async () => {
    await tapButton('Open', { pageX: 100, pageY: 100 });
    await tapButton('Erase', { pageX: 115, pageY: 120 });
    expect(actionNames).toEqual(['Open']);
  });

  test('is ignored when a busy thread handles it two seconds late', async () => {
    await tapButton('Open');
    const queuedEvent = createTouchEvent();
    await advanceTime(2000);
    fireEvent.press(screen.getByText('Erase'), queuedEvent);
    expect(actionNames).toEqual(['Open']);
  });

  test('is ignored when the clock is set forward between the taps', async () => {
    await tapButton('Open');
    jest.setSystemTime(Date.now() + DAY_MS);
    await tapButton('Erase');
    expect(actionNames).toEqual(['Open']);
  });
});

describe('a tap is accepted', () => {
  test('at once on a neighbouring control', async () => {
    await tapButton('Open', { pageY: 100 });
    await tapButton('Erase', { pageY: 148 });
    expect(actionNames).toEqual(['Open', 'Erase']);
  });

  test('half a second after the last, although the clock was set back', async () => {
    await tapButton('Open');
    jest.setSystemTime(Date.now() - DAY_MS);
    await advanceTime(340);
    await tapButton('Erase');
    expect(actionNames).toEqual(['Open', 'Erase']);
  });

  test('during continued tapping', async () => {
    for (let tapIndex = 0; tapIndex < 4; tapIndex++) await tapButton('Open');
    expect(actionNames).toEqual(['Open', 'Open']);
  });

  test('at once on repeatable controls', async () => {
    for (const name of ['Dot', 'Dot', 'Dash']) await tapButton(name);
    expect(actionNames).toEqual(['Dot', 'Dot', 'Dash']);
  });

  test('at once on a slider that took the previous tap', () => {
    tapSlider();
    tapSlider();
    expect(actionNames).toEqual(['Slider', 'Slider']);
  });
});

test.each([
  ['a screen reader', { pageX: undefined, pageY: undefined, timestamp: undefined }],
  ['a keyboard', { pageX: 0, pageY: 0 }],
])('each press by %s counts', async (_source, eventFields) => {
  await tapButton('Open', eventFields);
  await tapButton('Open', eventFields);
  expect(actionNames).toEqual(['Open', 'Open']);
});
