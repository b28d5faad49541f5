import { useState, type ReactNode } from 'react';
import { keyTermCatalog } from '../../../catalog/rules';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { LanguageScope } from '../../../components/common/LanguageScope';
import { TabletTextScope } from '../../../components/quiz/TabletTextScope';
import { getOtherLanguage, type Language } from '../../../domain/language';
import { drawCloze } from '../../../domain/rules/recall/blanks';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { ClozeHint, ClozeText } from './ClozeText';
import { OptionChip } from './OptionChip';
import { RoundFrame, useHasTallWindow, type RoundPosition } from './RoundFrame';

/** A revealed answer was not recalled, so it weighs enough to fail the paragraph. */
const REVEAL_MISTAKE_COUNT = 2;

interface ClozeRoundProps {
  position: RoundPosition;
  language: Language;
  /** Called for each option chosen and each word revealed. */
  onAnswer(mistakeCount: number): void;
  /** The footer once every blank is filled. */
  finishedFooter: ReactNode;
}

export function ClozeRound({ position, language, onAnswer, finishedFooter }: ClozeRoundProps) {
  const { card } = position;
  const { t } = useTranslation('recall');
  const hasTallWindow = useHasTallWindow();
  const [{ blanks, answers, options }] = useState(() =>
    drawCloze(card, keyTermCatalog.listAll(), language, Math.random),
  );
  const [filledCount, setFilledCount] = useState(0);
  const [rejectedOptions, setRejectedOptions] = useState<string[]>([]);
  const expectedOption = answers[filledCount];

  function fillBlank() {
    setFilledCount(filledCount + 1);
    setRejectedOptions([]);
  }

  function chooseOption(option: string) {
    if (option === expectedOption) {
      onAnswer(0);
      fillBlank();
    } else if (!rejectedOptions.includes(option)) {
      setRejectedOptions([...rejectedOptions, option]);
      onAnswer(1);
    }
  }

  function revealBlank() {
    onAnswer(REVEAL_MISTAKE_COUNT);
    fillBlank();
  }

  const chips = expectedOption !== undefined && (
    <LanguageScope language={language} style={layout.wrappedRow}>
      {options.map(option => (
        <OptionChip
          key={option}
          label={option}
          isRejected={rejectedOptions.includes(option)}
          isPlaced={answers.includes(option) && !answers.includes(option, filledCount)}
          onPress={() => chooseOption(option)}
        />
      ))}
    </LanguageScope>
  );
  const openFooter = (
    <>
      {hasTallWindow && <TabletTextScope>{chips}</TabletTextScope>}
      <Button variant="tonal" icon="eye-outline" label={t('showWord')} onPress={revealBlank} />
    </>
  );

  return (
    <RoundFrame
      position={position}
      progress={{ doneCount: filledCount, totalCount: blanks.length }}
      footer={chips ? openFooter : finishedFooter}
    >
      <LanguageScope language={language} style={layout.tightColumn}>
        {card.leadIn !== undefined && <AppText color="muted">{card.leadIn}</AppText>}
        <ClozeText text={card.text} blanks={blanks} filledCount={filledCount} />
      </LanguageScope>
      {!hasTallWindow && chips}
      <ClozeHint
        card={card}
        blank={blanks[filledCount]}
        hintLanguage={getOtherLanguage(language)}
      />
    </RoundFrame>
  );
}
