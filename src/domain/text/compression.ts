import { fromByteArray, toByteArray } from 'base64-js';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

/** Returns Base64 DEFLATE data. Decompression needs the same preset `dictionary`. */
export function compressBytes(bytes: Uint8Array, dictionary?: Uint8Array): string {
  return fromByteArray(deflateSync(bytes, { level: 9, dictionary }));
}

export function decompressBytes(compressedText: string, dictionary?: Uint8Array): Uint8Array {
  return inflateSync(toByteArray(compressedText), { dictionary });
}

/** Hermes bytecode takes two bytes for each character of plain Arabic. */
export function compressText(text: string, dictionary?: Uint8Array): string {
  return compressBytes(strToU8(text), dictionary);
}

export function decompressText(compressedText: string, dictionary?: Uint8Array): string {
  return strFromU8(decompressBytes(compressedText, dictionary));
}
