import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from '../../src/components/common/ErrorBoundary';
import { LanguageScope } from '../../src/components/common/LanguageScope';

test('the button after a render error mounts the children again', () => {
  jest.spyOn(console, 'error').mockImplementation();
  let isFailing = true;
  function Child() {
    if (isFailing) throw new Error('Render failure');
    return <Text>Recovered</Text>;
  }
  render(
    <LanguageScope language="en">
      <ErrorBoundary onError={jest.fn()}>
        <Child />
      </ErrorBoundary>
    </LanguageScope>,
  );

  isFailing = false;
  fireEvent.press(screen.getByRole('button', { name: 'Back to Study' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
