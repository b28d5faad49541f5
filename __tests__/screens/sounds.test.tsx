import { act, fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { getAudioAssetId } from '../../src/catalog/signals';
import {
  advanceTime,
  getByArabicText,
  launchApp,
  openTab,
  pressButton,
  pressRadio,
} from '../support/app';

async function openSoundList() {
  const app = await launchApp();
  await pressButton(/Sound signals/);
  return { ...app, audio: app.services.audio };
}

test('playing a second signal stops the first', async () => {
  const { audio } = await openSoundList();
  await pressButton('Play: Altering to starboard');
  await pressButton('Play: Altering to port');
  expect(audio.listPlayingClips().map(clip => clip.source)).toEqual([
    getAudioAssetId('short2.wav'),
  ]);
  expect(screen.getByRole('button', { name: 'Play: Altering to starboard' })).toBeVisible();
});

test('a fog signal links to the others that sound the same', async () => {
  await openSoundList();
  await pressRadio('Fog');
  await pressButton(/^Power-driven, making way/);
  await pressButton('Nearing a blind bend');
  expect(screen.getByRole('button', { name: 'Open Rule 34(e)' })).toBeVisible();
});

describe('signal detail', () => {
  let app;
  beforeEach(async () => {
    app = await openSoundList();
    await pressButton(/^Overtaking on your starboard side/);
  });

  test.each([
    ['going back', () => pressButton('Back')],
    ['opening its rule', () => pressButton('Open Rule 34(c)(i)')],
    ['changing tab', () => openTab('Settings')],
  ])('playback stops on %s', async (_, leaveScreen) => {
    await pressButton('Play');
    expect(app.audio.listPlayingClips()).toHaveLength(1);
    await leaveScreen();
    expect(app.audio.listPlayingClips()).toEqual([]);
  });

  test('the playhead advances at a constant rate', async () => {
    await pressButton('Play');
    fireEvent(screen.getByTestId('playhead'), 'layout', {
      nativeEvent: { layout: { width: 320 } },
    });
    await advanceTime(100);
    const getOffset = () =>
      getAnimatedStyle(screen.getByTestId('playhead')).transform[0].translateX;
    const initialOffset = getOffset();
    // The axis spans 13.8 seconds.
    await advanceTime(6900);
    expect(getOffset() - initialOffset).toBeCloseTo(160, 0);
  });

  test('the signal can be played again after it ends', async () => {
    await pressButton('Play');
    act(() => app.audio.listPlayingClips()[0].finish());
    await pressButton('Play');
    expect(app.audio.listPlayingClips()).toHaveLength(1);
  });

  test('a sound that fails to load is reported', async () => {
    app.audio.loadAsset.mockRejectedValueOnce(new Error('Decoder error'));
    await pressButton('Play');
    expect(screen.getByText('The sound could not be played. Try again.')).toBeVisible();
  });

  test('the pattern is described with the Arabic dual', async () => {
    await pressButton('Switch to Arabic');
    expect(getByArabicText('صفرتان طويلتان، ثم صفرة قصيرة واحدة')).toBeVisible();
  });
});
