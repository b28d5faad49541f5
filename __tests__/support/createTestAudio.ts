export function createTestAudio() {
  return { loadAsset: jest.fn(async () => ({ play: jest.fn(), release: jest.fn() })) };
}
