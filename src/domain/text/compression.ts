import { fromByteArray, toByteArray } from 'base64-js';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

/** Returns Base64 DEFLATE data. Hermes bytecode takes two bytes for each character of plain Arabic. */
export function compressText(text: string): string {
  return fromByteArray(deflateSync(strToU8(text), { level: 9 }));
}

export function decompressText(compressedText: string): string {
  return strFromU8(inflateSync(toByteArray(compressedText)));
}
