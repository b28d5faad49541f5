/** Reads a mono, 16-bit WAV file with a canonical 44-byte header. */
export function decodeWav(bytes) {
  const buffer = Buffer.from(bytes);
  const samples = new Int16Array(Uint8Array.from(buffer.subarray(44)).buffer);
  return { sampleRateHz: buffer.readUInt32LE(24), samples };
}

/** Returns the sample ranges above `threshold` that are separated by more than `minGapSamples`. */
export function findSoundRanges(samples, threshold, minGapSamples) {
  const ranges = [];
  let range;
  for (let index = 0; index < samples.length; index++) {
    if (samples[index] <= threshold && samples[index] >= -threshold) continue;
    if (!range || index - range.endIndex > minGapSamples) {
      range = { startIndex: index };
      ranges.push(range);
    }
    range.endIndex = index + 1;
  }
  return ranges;
}
