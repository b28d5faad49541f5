export const DRAFT_IDS = { encode: 'morseText', decode: 'morseCode', drill: 'morseDrillAnswer' };
