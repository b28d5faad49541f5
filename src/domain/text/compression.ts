import { fromByteArray, toByteArray } from 'base64-js';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

/** Returns Base64 DEFLATE data. */
export function compressBytes(bytes: Uint8Array): string {
  return fromByteArray(deflateSync(bytes, { level: 9 }));
}

export function decompressBytes(compressedText: string): Uint8Array {
  return inflateSync(toByteArray(compressedText));
}

/** Hermes bytecode takes two bytes for each character of plain Arabic. */
export function compressText(text: string): string {
  return compressBytes(strToU8(text));
}

export function decompressText(compressedText: string): string {
  return strFromU8(decompressBytes(compressedText));
}
