import type { Language } from '../language';

/** What a search found in an item, for the item's screen to show. */
export interface SearchMatch {
  query: string;
  /** The language of `query` and `text`, which may differ from the app's. */
  language: Language;
  /** The item's best excerpt. */
  text: string;
  /** True if the item's title or number matched, so that `text` need not have `query`. */
  isTitleMatch: boolean;
}
