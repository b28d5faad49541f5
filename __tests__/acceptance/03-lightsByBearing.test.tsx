import { screen } from '@testing-library/react-native';
import { listDrawnLights, openVessel, setBearing } from '../support/lights';

test('from 180°, only the sternlight of a power-driven vessel is drawn', async () => {
  await openVessel('Power-driven, 50 m or more');
  expect(listDrawnLights()).toEqual(['masthead', 'masthead', 'starboardSidelight']);

  setBearing(180);

  expect(listDrawnLights()).toEqual(['sternlight']);
  expect(screen.getByLabelText('Sternlight, in sight')).toBeOnTheScreen();
});
