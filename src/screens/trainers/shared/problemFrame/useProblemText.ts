import { formatArcmin } from '../../../../domain/celestial/formatAngles';
import {
  formatAnswerMagnitude,
  getAnswerSide,
  type AnswerFormat,
} from '../../../../domain/problems/answerFormats';
import type { Phrase } from '../../../../domain/problems/phrase';
import type { Answer } from '../../../../domain/problems/problem';
import { formatMeasure } from '../../../../i18n/formatMeasure';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';

/** Returns the functions that put a problem's phrases and answers into the current language. */
export function useProblemText() {
  const { t } = useTranslation(['problems', 'problemTerms']);
  const { language } = useLanguage();

  function formatPhrase(phrase: Phrase): string {
    return [phrase]
      .flat()
      .map(fragment => {
        if (typeof fragment === 'string') return fragment;
        return 'termId' in fragment
          ? t(`problemTerms:${fragment.termId}`)
          : formatMeasure(fragment.figure, fragment.unit, language);
      })
      .join(' ');
  }

  function formatAnswer(answerValue: number, format: AnswerFormat): string {
    const figure = formatAnswerMagnitude(answerValue, format);
    const value = format.unit
      ? formatMeasure(figure, format.unit, language)
      : figure + (format.reference ?? '');
    const side = getAnswerSide(answerValue, format);
    return side ? t(`sided.${side}`, { value }) : value;
  }

  /** Formats as "062°T ±2°". */
  function formatExpected({ expected, format, tolerance }: Answer<string>): string {
    const toleranceTexts = {
      decimal: String(tolerance),
      bearing: `${tolerance}°`,
      angle: `${tolerance}°`,
      degreesMinutes: formatArcmin(tolerance),
      clock: formatMeasure(tolerance, 'minute', language),
    };
    const value = formatAnswer(expected, format);
    return tolerance > 0
      ? t('withTolerance', { value, tolerance: toleranceTexts[format.notation] })
      : value;
  }

  return { formatPhrase, formatAnswer, formatExpected };
}
