const HEADER_SIZE_BYTES = 44;
const SAMPLE_SIZE_BYTES = Int16Array.BYTES_PER_ELEMENT;
const MAX_SAMPLE_VALUE = 32_767;

/** Converts amplitudes from -1 to 1 into 16-bit samples, clipping any outside that range. */
export function quantizeSamples(amplitudes: ArrayLike<number>): Int16Array {
  return Int16Array.from(amplitudes, amplitude =>
    Math.round(Math.max(-1, Math.min(1, amplitude)) * MAX_SAMPLE_VALUE),
  );
}

/** Returns a mono, 16-bit PCM WAV file. */
export function encodeWav(samples: Int16Array, sampleRateHz: number): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(HEADER_SIZE_BYTES + samples.byteLength);
  const view = new DataView(bytes.buffer);
  const writeAscii = (offset: number, text: string) =>
    bytes.set(
      [...text].map(character => character.charCodeAt(0)),
      offset,
    );

  writeAscii(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  writeAscii(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Format chunk size
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, sampleRateHz, true);
  view.setUint32(28, sampleRateHz * SAMPLE_SIZE_BYTES, true);
  view.setUint16(32, SAMPLE_SIZE_BYTES, true);
  view.setUint16(34, SAMPLE_SIZE_BYTES * 8, true);
  writeAscii(36, 'data');
  view.setUint32(40, samples.byteLength, true);
  // WAV is little-endian, as is every processor that the app runs on.
  new Int16Array(bytes.buffer, HEADER_SIZE_BYTES).set(samples);
  return bytes;
}
