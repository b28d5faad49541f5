import { act, fireEvent, screen } from '@testing-library/react-native';
import { getFlag } from '../../../src/catalog/flags';
import { KEY_THRESHOLD_MS } from '../../../src/screens/trainers/SignalsTest/MorseKey';
import {
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  pressElement,
  restartApp,
} from '../../support/app';
import { seedSignalsTest, SIGNALS_ITEMS } from '../../support/signalsTest';

async function resumeTest() {
  await openTab('Quiz');
  await pressButton(/^Signals test/);
  await pressButton(/^Resume at/);
}

async function openItem(item) {
  const app = await launchApp();
  act(() => app.store.dispatch(seedSignalsTest([item])));
  await resumeTest();
  return app;
}

async function sendCode(code) {
  for (const element of code) {
    if (element === ' ') await advanceTime(KEY_THRESHOLD_MS);
    else
      fireEvent(
        screen.getByRole('button', { name: 'Morse key' }),
        element === '.' ? 'press' : 'longPress',
        { nativeEvent: {} },
      );
  }
}

async function hoistFlags(...flagIds) {
  for (const flagId of flagIds) await pressButton(getFlag(flagId).appearanceEn);
}

test('a lamp group typed in lower case with an Arabic digit is right, and is recorded', async () => {
  const { store } = await openItem(SIGNALS_ITEMS.lamp);

  fireEvent.changeText(screen.getByLabelText(/^Play the lamp/), 'k٧ rqa');
  await pressButton('Check');

  expect(store.getState().trainerStats.signals).toMatchObject({ correctCount: 1, totalCount: 1 });
});

test('a wrong lamp group shows which character was missed', async () => {
  await openItem(SIGNALS_ITEMS.lamp);

  fireEvent.changeText(screen.getByLabelText(/^Play the lamp/), 'K7RYA');
  await pressButton('Check');

  expect(screen.getByLabelText('Y: Wrong')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^.: Correct$/)).toHaveLength(4);
});

describe('after the lamp has been played twice in the whole test', () => {
  async function playLampTwice() {
    const app = await openItem(SIGNALS_ITEMS.lamp);
    for (const name of ['Play', 'Stop', 'Play', 'Stop']) await pressButton(name);
    return app;
  }

  test('it cannot be played again, even after a restart', async () => {
    await restartApp(await playLampTwice());
    await resumeTest();

    expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
  });

  test('answering allows it to be played again', async () => {
    await playLampTwice();

    fireEvent.changeText(screen.getByLabelText(/^Play the lamp/), 'AAAAA');
    await pressButton('Check');

    expect(screen.getByRole('button', { name: 'Play' })).toBeEnabled();
  });
});

test.each([
  ['.- -. .', 1],
  ['.--. .', 0],
])('keying "%s" for ANE scores %d', async (code, correctCount) => {
  const { store } = await openItem(SIGNALS_ITEMS.key);

  await sendCode(code);
  await pressButton('Check');

  expect(store.getState().trainerStats.signals).toMatchObject({ correctCount });
});

test('a half-made hoist can be corrected, and survives a restart', async () => {
  const app = await openItem(SIGNALS_ITEMS.encode);
  await hoistFlags('letter-a', 'letter-b', 'substitute-1');
  await pressButton('Remove the last one');
  await restartApp(app);
  await resumeTest();

  await hoistFlags('substitute-2', 'substitute-1');
  await pressButton('Check');

  expect(screen.getByRole('heading', { name: 'Correct' })).toBeOnTheScreen();
});

test('the result gives the meaning of a missed signal', async () => {
  await openItem(SIGNALS_ITEMS.lifeSaving);

  await pressElement(screen.getByText('Landing here is highly dangerous.'));
  await pressButton('See your score');

  expect(screen.getByText('What you missed')).toBeOnTheScreen();
  expect(screen.getByText('This is the best place to land.')).toBeOnTheScreen();
});

test('the life-saving signals open from Study, with their alternatives', async () => {
  await launchApp();
  await pressButton(/^Life-saving signals/);

  await pressButton(/A white light moved up and down/);

  expect(screen.getByText(/^A flare may be used/)).toBeOnTheScreen();
});
