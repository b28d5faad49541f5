import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppText } from '../../src/components/common/AppText';
import { Disclosure, useExpandedRows } from '../../src/components/common/Disclosure';

/** Mounts only `mountedKeys`, as a virtualized list mounts only the rows near its viewport. */
function RowWindow({ mountedKeys }) {
  const getExpansionProps = useExpandedRows();
  return mountedKeys.map(key => (
    <Disclosure key={key} title={key} {...getExpansionProps(key)}>
      <AppText>{`Text of ${key}`}</AppText>
    </Disclosure>
  ));
}

test('only the expanded row is expanded when its list mounts it again', () => {
  render(<RowWindow mountedKeys={['first', 'second']} />);
  fireEvent.press(screen.getByRole('button', { name: /first/ }));
  screen.rerender(<RowWindow mountedKeys={['third']} />);

  screen.rerender(<RowWindow mountedKeys={['first', 'second']} />);

  expect(screen.getAllByText(/^Text of/).map(text => text.props.children)).toEqual([
    'Text of first',
  ]);
});
