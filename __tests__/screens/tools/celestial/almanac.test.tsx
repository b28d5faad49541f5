import { screen } from '@testing-library/react-native';
import { pressRadio } from '../../../support/app';
import { fillFields, openSkyTool } from '../../../support/celestial';

test('lists 24 hours of the Moon with its parallax', async () => {
  await openSkyTool('Almanac');

  await pressRadio('Moon');

  expect(screen.getAllByLabelText(/^UT \d\d, GHA .* Dec .* HP 5\d\.\d′$/)).toHaveLength(24);
});

test('finds a star by its Arabic name', async () => {
  await openSkyTool('Almanac');
  await pressRadio('Stars');

  fillFields({ 'Search the stars': 'رجل الجبار' });

  expect(screen.getByLabelText(/SHA/)).toHaveTextContent(/Rigel/);
});
