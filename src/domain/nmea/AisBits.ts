const BITS_PER_CHARACTER = 6;

/** Reads the fields of an AIS payload from its armoured text, without unpacking it. */
export class AisBits {
  readonly bitCount: number;

  constructor(
    private readonly payload: string,
    fillBitCount: number,
  ) {
    this.bitCount = payload.length * BITS_PER_CHARACTER - fillBitCount;
  }

  /** `bitCount` is at most 30. Returns NaN if the payload ends before the field does. */
  readUnsigned(startBit: number, bitCount: number): number {
    const endBit = startBit + bitCount;
    if (endBit > this.bitCount) return NaN;
    const endIndex = Math.ceil(endBit / BITS_PER_CHARACTER);
    let sextets = 0;
    for (let index = Math.floor(startBit / BITS_PER_CHARACTER); index < endIndex; index++) {
      const code = this.payload.charCodeAt(index) - 48;
      sextets = sextets * 64 + (code > 40 ? code - 8 : code);
    }
    // `sextets` has up to 36 bits, which is too many for a shift.
    const trailingBitCount = endIndex * BITS_PER_CHARACTER - endBit;
    return (sextets / (1 << trailingBitCount)) & ((1 << bitCount) - 1);
  }

  readSigned(startBit: number, bitCount: number): number {
    const value = this.readUnsigned(startBit, bitCount);
    return value >= 1 << (bitCount - 1) ? value - (1 << bitCount) : value;
  }

  /** Reads 6-bit ASCII up to `maxLength`, the padding character `@` (0) or the payload's end. */
  readText(startBit: number, maxLength: number): string {
    let text = '';
    while (text.length < maxLength) {
      const code = this.readUnsigned(
        startBit + text.length * BITS_PER_CHARACTER,
        BITS_PER_CHARACTER,
      );
      if (!code) break;
      text += String.fromCharCode(code < 32 ? code + 64 : code);
    }
    return text;
  }
}
