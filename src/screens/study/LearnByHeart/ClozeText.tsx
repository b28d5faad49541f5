import { View } from 'react-native';
import { listRecallCards } from '../../../catalog/recallCards';
import { AppText, TextSpan } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { LanguageScope } from '../../../components/common/LanguageScope';
import { useTextScale } from '../../../components/common/useTextScale';
import type { Language } from '../../../domain/language';
import type { Blank } from '../../../domain/rules/recall/blanks';
import type { RecallCard } from '../../../domain/rules/recall/recallCard';
import { splitLayoutWords } from '../../../domain/rules/recall/splitLayoutWords';
import { splitTextByRanges } from '../../../domain/text/textRange';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

const WORD_GAP = 5;
const LEADING_PUNCTUATION = /^[.,;:)،؛]+/;

interface ClozeTextProps {
  text: string;
  blanks: readonly Blank[];
  filledCount: number;
}

/** Lays the text out word by word, because a span inside a `Text` cannot have a border. */
export function ClozeText({ text, blanks, filledCount }: ClozeTextProps) {
  const styles = useStyles();
  const { t } = useTranslation('recall');
  const { language } = useLanguage();
  const columnGap = WORD_GAP * useTextScale();
  const segments = splitTextByRanges(text, blanks);
  const isOpen = (blank?: Blank) => blank !== undefined && blanks.indexOf(blank) >= filledCount;

  function renderBlank(blank: Blank) {
    const isActive = blank === blanks[filledCount];
    const placeholder = isActive ? t('questionMark') : '\u00a0';
    const punctuation = LEADING_PUNCTUATION.exec(text.slice(blank.endIndex))?.[0];
    return (
      <View key={blank.startIndex} style={styles.blankRow}>
        <View
          style={[
            styles.blank,
            isOpen(blank) ? styles.open : styles.filled,
            isActive && styles.active,
          ]}
        >
          <AppText
            variant="exercise"
            weight="semibold"
            color={isOpen(blank) ? 'primary' : 'success'}
            isCentered
          >
            {isOpen(blank) ? placeholder : blank.answer}
          </AppText>
        </View>
        {punctuation !== undefined && <AppText variant="exercise">{punctuation}</AppText>}
      </View>
    );
  }

  function renderWords(segmentText: string) {
    return splitLayoutWords(segmentText.replace(LEADING_PUNCTUATION, ''), language).map(
      (word, index) =>
        word === '\n' ? (
          <View key={index} style={styles.lineBreak} />
        ) : (
          <AppText key={index} variant="exercise">
            {word}
          </AppText>
        ),
    );
  }

  return (
    <View
      accessible
      role="group"
      aria-live="polite"
      aria-label={segments
        .map(segment => (isOpen(segment.range) ? t('blank') : segment.text))
        .join('')}
      style={[styles.paragraph, { columnGap }]}
    >
      {segments.map(segment =>
        segment.range ? renderBlank(segment.range) : renderWords(segment.text),
      )}
    </View>
  );
}

interface ClozeHintProps {
  card: RecallCard;
  blank: Blank | undefined;
  hintLanguage: Language;
}

/** The paragraph in the other language, with the counterpart of `blank` marked. */
export function ClozeHint({ card, blank, hintLanguage }: ClozeHintProps) {
  const styles = useStyles();
  const hint = listRecallCards(card.ruleId, hintLanguage).find(({ id }) => id === card.id);
  if (!hint) return null;
  // A figure or a code word is the same in both languages, so showing it would give the answer.
  const isAnswer = (text: string) => blank && card.blanks.some(({ answer }) => answer === text);
  return (
    <LanguageScope language={hintLanguage} style={[layout.row, styles.hint]}>
      <Icon name="lightbulb-on-outline" color="primary" />
      <View style={layout.fill}>
        <AppText color="muted">
          {splitTextByRanges(hint.text, hint.blanks).map(({ text, range }, index) => {
            const shownText = isAnswer(text) ? '…' : text;
            if (!range || range.termId !== blank?.termId) return shownText;
            return (
              <TextSpan
                key={index}
                color="onPrimary"
                style={styles.counterpart}
              >{`\u00a0${shownText}\u00a0`}</TextSpan>
            );
          })}
        </AppText>
      </View>
    </LanguageScope>
  );
}

const useStyles = createThemedStyles(colors => ({
  paragraph: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: SPACING.xs },
  lineBreak: { width: '100%' },
  blankRow: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 1 },
  blank: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    borderWidth: 1.5,
    borderRadius: RADIUS.md,
  },
  filled: { borderColor: colors.successTint, backgroundColor: colors.successTint },
  // One width for every open blank, so that it does not reveal its answer.
  open: { width: 112, borderStyle: 'dashed', borderColor: colors.muted },
  active: { borderStyle: 'solid', borderColor: colors.primary, backgroundColor: colors.tint },
  counterpart: { backgroundColor: colors.primary },
  hint: { padding: SPACING.md, borderRadius: RADIUS.md, backgroundColor: colors.card },
}));
