import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ruleSceneCatalog } from '../../../catalog/rules';
import { AppText } from '../../../components/common/AppText';
import { Screen } from '../../../components/common/Screen';
import { useTextScale } from '../../../components/common/useTextScale';
import { InstrumentScreen } from '../../../components/frame/InstrumentScreen';
import { useHasSidePanel } from '../../../components/frame/pane';
import { useIsNarrow } from '../../../components/frame/useIsNarrow';
import { SCENE_ASPECT_RATIO } from '../../../components/lights/Seascape';
import { SegmentedProgress } from '../../../components/quiz/SegmentedProgress';
import { TabletTextScope, useIsTablet } from '../../../components/quiz/TabletTextScope';
import { formatCitation } from '../../../domain/rules/formatCitation';
import type { RecallCard, RecallRound } from '../../../domain/rules/recall/recallCard';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { RuleFigure } from '../shared/RuleFigure';
import { RulePoster } from './RulePoster';

/** Only an encounter is cropped to this, because a vessel would lose its upper lights. */
const ENCOUNTER_ASPECT_RATIO = 2.2;
const MIN_TALL_HEIGHT = 780;
/** A phone omits the picture where it would push the paragraph out of view. */
const MAX_ILLUSTRATED_CHARACTER_COUNTS = { cloze: 200, recitation: 280 };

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
  /** The blanks or items of this round. */
  progress: { doneCount: number; totalCount: number };
  footer: ReactNode;
  children: ReactNode;
}

/** True if the window has room for more than the paragraph, at the user's text size. */
export function useHasTallWindow(): boolean {
  return useWindowDimensions().height >= MIN_TALL_HEIGHT * useTextScale();
}

function countShownCharacters({ card, round }: RoundPosition): number {
  const items = round === 'list' ? card.items : [];
  return [card.leadIn, card.text, ...items.map(({ text }) => text)].join('').length;
}

export function RoundFrame({ position, progress, footer, children }: RoundFrameProps) {
  const { card, round, roundNumber, roundCount, cardNumber, cardCount } = position;
  const { t } = useTranslation('recall');
  const { language } = useLanguage();
  const isTablet = useIsTablet();
  const hasPoster = useHasSidePanel() && isTablet;
  const maxCharacterCount =
    MAX_ILLUSTRATED_CHARACTER_COUNTS[round === 'terms' ? 'cloze' : 'recitation'];
  const isIllustrated =
    (useHasTallWindow() && countShownCharacters(position) <= maxCharacterCount) || isTablet;
  const aspectRatio =
    ruleSceneCatalog.findById(card.ruleId) && !isTablet
      ? ENCOUNTER_ASPECT_RATIO
      : SCENE_ASPECT_RATIO;
  const name = t(`round.${round}`);
  const citation = formatCitation(card, language);
  const title = useIsNarrow() ? citation : `${t('title')} · ${citation}`;
  const content = (
    <TabletTextScope>
      <View style={layout.tightRow}>
        <AppText variant="label" style={layout.fill}>
          {roundCount > 1 ? t('roundTitle', { roundNumber, roundCount, name }) : name}
        </AppText>
        {cardCount > 1 && (
          <AppText variant="caption" color="muted" isCompact>
            {t('cardPosition', { cardNumber, cardCount })}
          </AppText>
        )}
      </View>
      <SegmentedProgress {...progress} />
      {children}
    </TabletTextScope>
  );
  if (hasPoster) {
    return (
      <InstrumentScreen
        title={title}
        isSheetFixed
        renderPicture={area => <RulePoster ruleId={card.ruleId} area={area} />}
        footer={footer}
      >
        {content}
      </InstrumentScreen>
    );
  }
  return (
    <Screen
      title={title}
      figure={isIllustrated && <RuleFigure ruleId={card.ruleId} aspectRatio={aspectRatio} />}
      figureAspectRatio={aspectRatio}
      footer={footer}
    >
      {content}
    </Screen>
  );
}
