type ArabicPluralForm = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

type ArabicKey<EnglishKey> = EnglishKey extends `${infer Name}_${'one' | 'other'}`
  ? `${Name}_${ArabicPluralForm}`
  : EnglishKey;

/**
 * Declares one namespace. The type check fails unless Arabic has every English key, and all six
 * plural forms of each key that English has as `_one` and `_other`.
 */
export function defineMessages<const English extends Record<string, string>>(messages: {
  en: English;
  ar: Record<ArabicKey<keyof NoInfer<English>>, string>;
}) {
  return messages;
}
