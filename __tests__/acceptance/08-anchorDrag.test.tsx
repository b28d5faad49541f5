import { screen } from '@testing-library/react-native';
import { openAnchorWatch, receiveFixes } from '../support/anchorScreen';
import { pressButton } from '../support/app';

test('a watch armed at 50 m sounds the alarm on the third fix 80 m away', async () => {
  const app = await openAnchorWatch();
  expect(screen.getByText('50 m')).toBeOnTheScreen();
  await pressButton('Arm watch');

  await receiveFixes(app, 80, { fixCount: 2 });
  expect(app.services.alarm.state.isSounding).toBe(false);

  await receiveFixes(app, 80);
  expect(app.services.alarm.state).toMatchObject({ isSounding: true, isVibrating: true });
  expect(screen.getByRole('heading', { name: 'Anchor dragging' })).toBeOnTheScreen();
});
