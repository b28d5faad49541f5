import { act, fireEvent, screen } from '@testing-library/react-native';
import { TouchableWithoutFeedback } from 'react-native';
import { askedQuestionSchema, solutionSchema } from '../../protocol/challengeEvents';
import { questionCatalog } from '../../src/catalog/questions';
import { DEFAULT_CHALLENGE_SETTINGS } from '../../src/domain/challenge/challengeSettings';
import { launchArmedApp, openAnchorWatch, receiveFixes } from '../support/anchorScreen';
import {
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
} from '../support/app';
import { createScriptedServer } from '../support/createScriptedServer';
import { createTestServices } from '../support/createTestServices';
import { importFile } from '../support/passages';
import { answerCorrectly } from '../support/quiz';
import { doubleTapButton, tapButton, tapElement } from '../support/taps';

describe('a double tap on "Reset progress"', () => {
  async function openSettingsWithProgress() {
    const app = await launchApp();
    await pressButton(/41 rules/);
    await pressButton(/Look-out/);
    await pressButton('Back');
    await pressButton('Back');
    await openTab('Settings');
    return app;
  }

  test('erases nothing', async () => {
    const { store } = await openSettingsWithProgress();
    await doubleTapButton(/^Reset progress/, 'Erase my progress');
    expect(store.getState().readRuleIds).toEqual(['rule-5']);
  });

  test('does not dismiss the dialog through its backdrop', async () => {
    await openSettingsWithProgress();
    await tapButton(/^Reset progress/);
    await tapElement(screen.UNSAFE_getByType(TouchableWithoutFeedback));
    await advanceTime(1000);
    expect(screen.getByText('Reset all progress?')).toBeOnTheScreen();
  });
});

describe('a double tap on the bin of a waypoint', () => {
  async function openSavedRoute() {
    const app = await launchApp();
    const text = 'Name,Lat,Lon\nAlpha,26,53\nBravo,26.5,52.5\nCharlie,27,52';
    await importFile(app, { name: 'Northbound.csv', text });
    await pressButton('Save passage');
    return app;
  }

  test('does not overwrite the saved passage', async () => {
    const { store } = await openSavedRoute();
    await doubleTapButton('Delete Charlie', 'Save passage');
    expect(Object.values(store.getState().passages)[0].waypoints).toHaveLength(3);
  });

  test('deletes one waypoint', async () => {
    await openSavedRoute();
    await doubleTapButton('Delete Alpha', 'Delete Bravo');
    expect(screen.getByRole('button', { name: 'Delete Bravo' })).toBeOnTheScreen();
  });
});

describe('a double tap by the host', () => {
  const question = questionCatalog.getById('rule-05-001');
  const lobbyEvent = {
    type: 'lobby',
    code: 'K7RM',
    serverId: 'server',
    settings: DEFAULT_CHALLENGE_SETTINGS,
    isLocked: false,
    isHostConnected: true,
    players: [{ nick: 'Salem', score: 0, status: 'connected' }],
  };
  const questionEvent = {
    type: 'question',
    index: 0,
    questionId: question.id,
    question: askedQuestionSchema.parse(question),
    optionOrder: [0, 1, 2, 3],
    remainingMs: 18_000,
  };
  const leaderboardEvent = {
    type: 'leaderboard',
    questionId: question.id,
    ...solutionSchema.parse(question),
    choiceCounts: [1, 0, 0, 0],
    players: [{ rank: 1, nick: 'Salem', score: 0, correctCount: 0, latestPoints: 0 }],
  };

  test.each([
    ['Show the answer now', 'Next question', [questionEvent], leaderboardEvent, 'reveal'],
    [
      'Next question',
      'Show the answer now',
      [questionEvent, leaderboardEvent],
      { ...questionEvent, index: 1 },
      'next',
    ],
  ])('on "%s" does not press "%s"', async (firstName, secondName, events, reply, expectedType) => {
    const server = createScriptedServer();
    await launchApp({ server });
    await openTab('Quiz');
    await pressButton(/^Group challenge/);
    await pressRadio('Host');
    await pressButton('Get a code');
    const [socket] = server.sockets;
    await act(async () => {
      socket.acceptConnection();
      for (const event of [lobbyEvent, ...events]) socket.deliverMessage(event);
    });

    await tapButton(firstName);
    await act(async () => socket.deliverMessage(reply));
    await tapButton(secondName);

    const requests = socket.sentMessages.filter(message => message.type !== 'ping');
    expect(requests.map(request => request.type)).toEqual(['host', expectedType]);
  });
});

test('a double tap on the instructor’s Send does not stop the answer', async () => {
  await launchApp({ server: createScriptedServer() });
  await openTab('Books');
  await pressButton(/Ship Handling/);
  await pressButton('Ask instructor');
  fireEvent.changeText(screen.getByLabelText('Your question'), 'Why does a ship squat?');

  await doubleTapButton('Send question', 'Stop answer');

  expect(screen.getByRole('button', { name: 'Stop answer' })).toBeOnTheScreen();
});

describe('in the Morse trainer', () => {
  beforeEach(async () => {
    await launchApp();
    await openTab('Tools');
    await pressButton(/Morse trainer/);
  });

  async function typeDrillAnswer() {
    await pressRadio('Receive');
    await pressButton('Start the drill');
    fireEvent.changeText(screen.getByLabelText('What did you receive?'), '???');
  }

  test('a double tap on "Check" does not skip the correction', async () => {
    await typeDrillAnswer();
    await doubleTapButton('Check', 'Next round');
    expect(screen.getByText('Round 1 of 10')).toBeOnTheScreen();
  });

  test('a double tap on "Next round" does not end the drill', async () => {
    await typeDrillAnswer();
    await pressButton('Check');
    await doubleTapButton('Next round', /^End/);
    expect(screen.getByText('Round 2 of 10')).toBeOnTheScreen();
  });

  test('three quick taps on the dot key type S', async () => {
    await pressRadio('Code to text');
    for (let tapIndex = 0; tapIndex < 3; tapIndex++) await tapButton('Dot');
    expect(screen.getByDisplayValue('...')).toBeOnTheScreen();
  });
});

describe('the tab bar or footer that appears ignores the second tap on', () => {
  async function doubleTapOverLowestControl(name) {
    await tapButton(name);
    await tapElement(screen.getAllByRole(/^(tab|button)$/).at(-1));
    await advanceTime(1000);
  }

  test('"Start studying"', async () => {
    await renderApp(createTestServices());
    await doubleTapOverLowestControl('Start studying');
    expect(screen.getByRole('tab', { name: 'Study' })).toBeSelected();
  });

  test('"Hand in the exam"', async () => {
    await launchApp();
    await openTab('Quiz');
    await pressButton(/^Mock exam/);
    await pressButton('Start exam');
    await pressButton('Answer sheet');
    await doubleTapOverLowestControl('Hand in the exam');
    expect(screen.getAllByText(/0 of 50/)[0]).toBeOnTheScreen();
  });

  test('"See results"', async () => {
    const { store } = await launchApp();
    await openTab('Quiz');
    await pressButton(/Steering and sailing/);
    await answerCorrectly(store);
    while (screen.queryByText('Next question')) {
      await pressButton('Next question');
      await answerCorrectly(store);
    }
    await doubleTapOverLowestControl('See results');
    expect(screen.getAllByText(/20 of 20/)[0]).toBeOnTheScreen();
  });

  test('"Silence alarm"', async () => {
    const app = await launchArmedApp();
    await pressButton('Back');
    await openTab('Books');
    await receiveFixes(app, 80, { fixCount: 3 });
    await doubleTapOverLowestControl('Silence alarm');
    expect(screen.getByRole('tab', { name: 'Books' })).toBeSelected();
  });
});

test('a double tap on a grade does not reveal the next card', async () => {
  await launchApp();
  await pressButton(/: Cards$/);
  await pressButton('Show answer');
  await doubleTapButton(/^Good/, 'Show answer');
  expect(screen.getByRole('button', { name: 'Show answer' })).toBeOnTheScreen();
});

test('a double tap on "Arm watch" does not offer to disarm', async () => {
  await openAnchorWatch();
  await doubleTapButton('Arm watch', 'Hold to disarm');
  expect(screen.queryByText('Disarm the anchor watch?')).toBeNull();
});

test('the radius stepper takes two quick taps', async () => {
  await openAnchorWatch();
  await doubleTapButton('Larger radius');
  expect(screen.getByText('70 m')).toBeOnTheScreen();
});
