import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Screen } from '../../../components/common/Screen';
import { useTextScale } from '../../../components/common/useTextScale';
import { SegmentedProgress } from '../../../components/quiz/SegmentedProgress';
import { formatCitation } from '../../../domain/rules/formatCitation';
import type { RecallCard, RecallRound } from '../../../domain/rules/recall/recallCard';
import { useLanguage } from '../../../i18n/useLanguage';
import { layout } from '../../../styles/layout';
import { RuleFigure } from '../shared/RuleFigure';

const FIGURE_ASPECT_RATIO = 2.2;
/** The picture is omitted where it would push the paragraph out of view. */
const MIN_ILLUSTRATED_HEIGHT = 780;
const MAX_ILLUSTRATED_TEXT_LENGTH = 200;

export interface RoundPosition {
  card: RecallCard;
  round: RecallRound;
  roundNumber: number;
  roundCount: number;
  cardNumber: number;
  cardCount: number;
}

interface RoundFrameProps {
  position: RoundPosition;
  footer: ReactNode;
  children: ReactNode;
}

export function RoundFrame({ position, footer, children }: RoundFrameProps) {
  const { card, round, roundNumber, roundCount, cardNumber, cardCount } = position;
  const { t } = useTranslation('recall');
  const { language } = useLanguage();
  const isIllustrated =
    useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT * useTextScale() &&
    round !== 'list' &&
    card.text.length + (card.leadIn?.length ?? 0) <= MAX_ILLUSTRATED_TEXT_LENGTH;
  const name = t(`round.${round}`);
  return (
    <Screen
      title={`${t('title')} · ${formatCitation(card, language)}`}
      figure={isIllustrated && <RuleFigure ruleId={card.ruleId} aspectRatio={FIGURE_ASPECT_RATIO} />}
      figureAspectRatio={FIGURE_ASPECT_RATIO}
      footer={footer}
    >
      <View style={layout.tightRow}>
        <AppText variant="label" style={layout.fill}>
          {roundCount > 1 ? t('roundTitle', { roundNumber, roundCount, name }) : name}
        </AppText>
        <AppText variant="caption" color="muted" isCompact>
          {t('cardPosition', { cardNumber, cardCount })}
        </AppText>
      </View>
      <SegmentedProgress doneCount={cardNumber - 1} totalCount={cardCount} />
      {children}
    </Screen>
  );
}
