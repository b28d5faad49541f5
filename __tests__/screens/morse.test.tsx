import { fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { decodeMorse } from '../../src/domain/morse/morseCode';
import { formatMorseText } from '../../src/domain/morse/morseMessage';
import { LEAD_IN_MS } from '../../src/domain/morse/morseTiming';
import {
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  pressRadio,
  restartApp,
} from '../support/app';
import { decodeWav, findSoundRanges } from '../support/wav';

let app;

async function openTrainer() {
  await openTab('Tools');
  await pressButton(/Morse trainer/);
}

function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Decodes the single word in the clip that is playing. */
function decodePlayingAudio(wordsPerMinute = 10) {
  const { samples, sampleRateHz } = decodeWav(app.services.audio.listPlayingClips()[0].source);
  const dotLength = (1.2 * sampleRateHz) / wordsPerMinute;
  const elements = findSoundRanges(samples, 0, 8).map(({ startIndex, endIndex }, index, ranges) => {
    const separator = ranges[index + 1]?.startIndex - endIndex === dotLength ? '' : ' ';
    return (endIndex - startIndex === dotLength ? '.' : '-') + separator;
  });
  return formatMorseText(decodeMorse(elements.join('')));
}

beforeEach(async () => {
  app = await launchApp();
  await openTrainer();
});

test('text is shown as code', () => {
  typeText('Message', 'sos 1');
  expect(screen.getByLabelText('... --- ... / .----')).toBeVisible();
});

test('a message is played at the chosen speed', async () => {
  typeText('Message', 'Dubai');
  fireEvent(screen.getByLabelText('Speed'), 'valueChange', 20);
  await pressButton('Play');
  expect(decodePlayingAudio(20)).toBe('DUBAI');
});

test('editing the message stops it', async () => {
  typeText('Message', 'A');
  await pressButton('Play');
  typeText('Message', 'AB');
  expect(app.services.audio.listPlayingClips()).toEqual([]);
});

test.each([
  ['a character with no code', 'A#', 'International Morse has no code for “#”.'],
  ['81 characters', 'E'.repeat(81), /Shorten it to 80 characters/],
])('a message with %s is refused', (_, text, expectedError) => {
  typeText('Message', text);
  expect(screen.getByText(expectedError)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
});

test('the keypad composes letters and words', async () => {
  await pressRadio('Code to text');
  for (const key of ['Dot', 'Dash', 'End letter', 'Dash', 'End word', 'Dot', 'Dot', 'Delete']) {
    await pressButton(key);
  }
  expect(screen.getByText('AT E')).toBeVisible();
});

test('the chosen output survives a restart', async () => {
  await pressRadio('Signal lamp');
  await restartApp(app);
  await openTrainer();
  expect(screen.getByText('Signal lamp · 3 words a minute')).toBeVisible();
});

describe('signal lamp', () => {
  beforeEach(async () => {
    typeText('Message', 'A');
    await pressRadio('Signal lamp');
    await pressButton('Play');
  });

  test('it flashes in units of 400 ms', async () => {
    // Samples the middle of each unit, from the last unit of the lead-in.
    await advanceTime(LEAD_IN_MS - 200);
    const opacities = [];
    for (let index = 0; index < 7; index++) {
      opacities.push(getAnimatedStyle(screen.getByTestId('lamp-light')).opacity);
      await advanceTime(400);
    }
    expect(opacities).toEqual([0, 1, 0, 1, 1, 1, 0]);
  });

  test('it is silent', () => {
    expect(app.services.audio.loadWav).not.toHaveBeenCalled();
  });

  test('the screen stays awake until the message ends', async () => {
    await advanceTime(3000);
    expect(app.services.keepAwake.setEnabled.mock.calls).toEqual([[true], [false]]);
  });
});

describe('receiving drill', () => {
  beforeEach(async () => {
    await pressRadio('Receive');
    await pressButton('Start the drill');
  });

  test('one missed round in 10 scores 90%', async () => {
    for (let roundIndex = 0; roundIndex < 10; roundIndex++) {
      typeText('What did you receive?', roundIndex === 0 ? '???' : decodePlayingAudio());
      await pressButton('Check');
      await pressButton(/Next round|See your score/);
    }
    expect(await screen.findByText('90%')).toBeVisible();
    expect(screen.getByText('27 of 30')).toBeVisible();
  });

  test('it resumes after a restart', async () => {
    typeText('What did you receive?', decodePlayingAudio());
    await pressButton('Check');
    await pressButton('Next round');

    await restartApp(app);
    await openTrainer();

    expect(screen.getByText('Round 2 of 10')).toBeVisible();
  });

  test('an incomplete answer is refused and kept', async () => {
    typeText('What did you receive?', 'A');
    await pressButton('Check');
    expect(screen.getByText(/Characters sent: 3/)).toBeVisible();
    expect(screen.getByDisplayValue('A')).toBeVisible();
  });
});
