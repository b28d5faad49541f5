/** Records each clip with its `source`. A clip plays until it is released or `finish` is called. */
export function createTestAudio() {
  const clips = [];

  async function loadClip(source) {
    const clip = {
      source,
      isPlaying: false,
      play(onEnd) {
        clip.isPlaying = true;
        clip.finish = (isSuccessful = true) => onEnd(isSuccessful);
      },
      release() {
        clip.isPlaying = false;
      },
    };
    clips.push(clip);
    return clip;
  }

  return {
    loadAsset: jest.fn(loadClip),
    loadWav: jest.fn(loadClip),
    listPlayingClips: () => clips.filter(clip => clip.isPlaying),
  };
}
