import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listRecallCards } from '../../../catalog/recallCards';
import { AppText, TextSpan } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { LanguageScope } from '../../../components/common/LanguageScope';
import type { Language } from '../../../domain/language';
import type { Blank } from '../../../domain/rules/recall/blanks';
import type { RecallCard } from '../../../domain/rules/recall/recallCard';
import { splitTextByRanges } from '../../../domain/text/textRange';
import { layout } from '../../../styles/layout';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

/** Every blank has one width, which therefore does not reveal its answer. */
const PADDING = '\u00a0'.repeat(9);

interface ClozeTextProps {
  text: string;
  blanks: readonly Blank[];
  filledCount: number;
}

export function ClozeText({ text, blanks, filledCount }: ClozeTextProps) {
  const styles = useStyles();
  const { t } = useTranslation('recall');
  const segments = splitTextByRanges(text, blanks);
  const isOpen = (blank?: Blank) => blank !== undefined && blanks.indexOf(blank) >= filledCount;
  return (
    <AppText
      variant="exercise"
      aria-live="polite"
      aria-label={segments.map(segment => (isOpen(segment.range) ? t('blank') : segment.text)).join('')}
    >
      {segments.map(({ text: segmentText, range }, index) => {
        if (!range) return segmentText;
        if (!isOpen(range)) {
          return <TextSpan key={index} color="success" weight="semibold" style={styles.filled}>{`\u00a0${segmentText}\u00a0`}</TextSpan>;
        }
        const isActive = range === blanks[filledCount];
        return (
          <TextSpan key={index} color={isActive ? 'onPrimary' : 'muted'} weight="bold" style={isActive ? styles.active : styles.open}>
            {PADDING + (isActive ? t('questionMark') : '…') + PADDING}
          </TextSpan>
        );
      })}
    </AppText>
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
            return <TextSpan key={index} color="onPrimary" style={styles.active}>{`\u00a0${shownText}\u00a0`}</TextSpan>;
          })}
        </AppText>
      </View>
    </LanguageScope>
  );
}

const useStyles = createThemedStyles(colors => ({
  filled: { backgroundColor: colors.successTint },
  active: { backgroundColor: colors.primary },
  open: { backgroundColor: colors.neutralTint },
  hint: { padding: SPACING.md, borderRadius: RADIUS.md, backgroundColor: colors.card },
}));
