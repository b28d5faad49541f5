export interface Locale {
  /** Returns the device's ISO 639-1 language codes, most preferred first. */
  getLanguageCodes(): string[];
}
