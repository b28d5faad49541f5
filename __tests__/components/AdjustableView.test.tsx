import { fireEvent, render, screen } from '@testing-library/react-native';
import { AdjustableView } from '../../src/components/common/AdjustableView';
import { FOCUSED_TAG, focusView, pressHardwareKey } from '../support/keyboard';

function renderView(value = 50) {
  const onValueChange = jest.fn();
  render(
    <AdjustableView label="Bearing" min={0} max={359} step={1} {...{ value, onValueChange }} />,
  );
  return { view: screen.getByRole('adjustable'), onValueChange };
}

test.each([
  ['right', 50, 51],
  ['left', 50, 49],
  ['right', 359, 359],
  ['left', 0, 0],
])('the %s key steps once from %d to %d', (key, value, expectedValue) => {
  const { view, onValueChange } = renderView(value);
  focusView(view);

  pressHardwareKey(key);

  expect(onValueChange.mock.calls).toEqual([[expectedValue]]);
});

test('the left and right keys do not move the focus', () => {
  const { view } = renderView();

  focusView(view);

  expect(view.props).toMatchObject({ nextFocusLeft: FOCUSED_TAG, nextFocusRight: FOCUSED_TAG });
});

test('the down key leaves the value', () => {
  const { view, onValueChange } = renderView();
  focusView(view);

  pressHardwareKey('down');

  expect(onValueChange).not.toHaveBeenCalled();
});

test('a key that was pressed in another view leaves the value', () => {
  const { view, onValueChange } = renderView();
  focusView(view);

  pressHardwareKey('right', FOCUSED_TAG + 1);

  expect(onValueChange).not.toHaveBeenCalled();
});

test('a key leaves the value after a blur', () => {
  const { view, onValueChange } = renderView();
  focusView(view);
  fireEvent(view, 'blur');

  pressHardwareKey('right');

  expect(onValueChange).not.toHaveBeenCalled();
});

test('a focused descendant keeps its keys', () => {
  const { view, onValueChange } = renderView();
  focusView(view, view.children[0]);

  pressHardwareKey('right');

  expect(onValueChange).not.toHaveBeenCalled();
});
