const ARABIC_INDIC_ZERO = 0x0660;
const EXTENDED_ARABIC_INDIC_ZERO = 0x06f0;
const DIRECTIONAL_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Removes the invisible direction marks that text copied from an Arabic page carries. */
export function removeDirectionalControls(text: string): string {
  return text.replace(DIRECTIONAL_CONTROLS, '');
}

/** Converts Arabic and Persian digits and the Arabic decimal separator to their ASCII forms. */
export function normalizeDigits(text: string): string {
  return removeDirectionalControls(text)
    .replace(/[٠-٩]/g, digit => String(digit.charCodeAt(0) - ARABIC_INDIC_ZERO))
    .replace(/[۰-۹]/g, digit => String(digit.charCodeAt(0) - EXTENDED_ARABIC_INDIC_ZERO))
    .replace(/٫/g, '.');
}
