import { fireEvent, render, screen } from '@testing-library/react-native';
import { Slider } from '../../src/components/common/Slider';

function renderSlider(props) {
  render(<Slider label="Bearing" valueText="050°" min={0} onChange={jest.fn()} {...props} />);
  return screen.getByRole('adjustable', { name: 'Bearing' });
}

test('a screen reader gets the value with its unit', () => {
  expect(renderSlider({ value: 50, max: 359 })).toHaveAccessibilityValue({ text: '050°' });
});

test.each([
  ['increment', 5, 20, 6],
  ['increment', 50, 359, 60],
  ['increment', 355, 359, 359],
  ['decrement', 5, 359, 0],
])('%s from %d of %d commits %d', (actionName, value, max, expectedValue) => {
  const onCommit = jest.fn();

  fireEvent(renderSlider({ value, max, onCommit }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(onCommit).toHaveBeenCalledWith(expectedValue);
});
