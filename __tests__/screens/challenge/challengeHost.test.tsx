import { fireEvent, screen } from '@testing-library/react-native';
import storedReports from '../../fixtures/storage/classReports.v1.json';
import {
  getByArabicText,
  openTab,
  pressButton,
  pressElement,
  pressRadio,
  restartApp,
} from '../../support/app';
import { LOBBY_EVENT, openChallengeScreen, QUESTION_EVENT } from '../../support/challengeScreen';
import { createScriptedServer } from '../../support/createScriptedServer';

test('a set that was saved without a dropped question is hosted after a restart', async () => {
  const server = createScriptedServer();
  const app = await openChallengeScreen(server);
  await pressRadio('Host');
  await pressRadio('5');
  const [, ...expectedIds] = app.store.getState().questionSets.draft.questionIds;
  await pressButton('Preview and save');
  await pressButton('Drop question 1');
  fireEvent.changeText(screen.getByLabelText('Name of this set'), 'Week 3');
  await pressButton('Save the set');
  await pressRadio('10');

  await restartApp(app, { server });
  await openTab('Quiz');
  await pressButton(/^Group challenge/);
  await pressRadio('Host');
  await pressRadio(/Week 3/);
  await pressButton('Get a code');
  await app.deliverEvents();
  expect(app.getSocket().sentMessages[0].questionIds).toEqual(expectedIds);
});

test('a closed report stays among the past classes until it is deleted', async () => {
  const { deliverEvents } = await openChallengeScreen();
  await pressRadio('Host');
  await pressButton('Get a code');
  await deliverEvents(LOBBY_EVENT, {
    type: 'end',
    ...Object.values(storedReports)[0].data.results,
  });
  await pressButton('Close');
  await pressRadio('Host');
  await pressButton(/Past classes/);
  await pressButton(/2 cadets/);
  expect(screen.getByText('Re-teach Rule 5')).toBeOnTheScreen();
  await pressButton('Delete this report');
  await pressButton('Delete');
  expect(await screen.findByText('No classes yet')).toBeOnTheScreen();
});

test('the host’s settings and lobby commands reach the server', async () => {
  const { getSocket, deliverEvents } = await openChallengeScreen();
  await pressRadio('Host');
  await pressElement(screen.getByRole('checkbox', { name: 'Buoyage' }));
  await pressRadio('5');
  await pressRadio('45');
  await pressButton('Get a code');
  await deliverEvents(LOBBY_EVENT);
  await pressElement(screen.getByRole('switch'));
  await pressButton('Remove Salem');
  await pressButton('Remove player');
  expect(getSocket().sentMessages.filter(message => message.type !== 'ping')).toMatchObject([
    { type: 'host', categories: ['buoyage'], questionCount: 5, secondsPerQuestion: 45 },
    { type: 'lock', isLocked: true },
    { type: 'remove', nick: 'Salem' },
  ]);
});

test('the host’s Arabic answer count refers to the players', async () => {
  const { deliverEvents } = await openChallengeScreen();
  await pressRadio('Host');
  await pressButton('Get a code');
  await deliverEvents(LOBBY_EVENT, QUESTION_EVENT, { type: 'progress', answerCount: 1 });
  await pressButton('Switch to Arabic');
  expect(getByArabicText('أجاب 1 من 1')).toBeOnTheScreen();
});
