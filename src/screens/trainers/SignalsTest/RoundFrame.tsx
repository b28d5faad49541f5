import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Screen } from '../../../components/common/Screen';
import { SegmentedProgress } from '../../../components/quiz/SegmentedProgress';
import { TabletTextScope } from '../../../components/quiz/TabletTextScope';
import { VerdictPanel } from '../../../components/quiz/VerdictPanel';
import {
  getExpectedAnswer,
  type SignalsItem,
  type SignalsMode,
} from '../../../domain/signalsTest/signalsTest';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { ItemSolution } from './ItemSolution';

/** Of a full-width `SignalScene`. */
const DEFAULT_FIGURE_ASPECT_RATIO = 1.65;

/** The state and the actions of the current item. */
export interface Round {
  mode: SignalsMode;
  itemIndex: number;
  itemCount: number;
  /** Undefined until the item is answered. */
  answer: string | undefined;
  /** Undefined if the lamp can be played without limit. */
  remainingPlayCount: number | undefined;
  recordPlay(): void;
  setDraft(draft: string): void;
  appendDraft(text: string): void;
  submitAnswer(answer: string): void;
  showNextItem(): void;
}

export interface RoundProps<Item extends SignalsItem> {
  item: Item;
  round: Round;
}

interface RoundFrameProps extends RoundProps<SignalsItem> {
  figure?: ReactNode;
  figureAspectRatio?: number;
  /** Shown until the verdict replaces it. */
  footer?: ReactNode;
  children: ReactNode;
}

export function RoundFrame({ item, round, footer, ...screenProps }: RoundFrameProps) {
  const { itemIndex, itemCount, answer } = round;
  const { t } = useTranslation(['signalsTest', 'quiz', 'morse']);
  const isAnswered = answer !== undefined;
  const isLast = itemIndex === itemCount - 1;
  return (
    <TabletTextScope>
      <Screen
        figureAspectRatio={DEFAULT_FIGURE_ASPECT_RATIO}
        {...screenProps}
        title={t(`mode.${item.part}`)}
        backButton="close"
        headerContent={
          <View style={layout.row}>
            <View style={layout.fill}>
              <SegmentedProgress
                doneCount={itemIndex + Number(isAnswered)}
                totalCount={itemCount}
              />
            </View>
            <AppText variant="caption" color="muted" isCompact>
              {t('position', { position: itemIndex + 1, totalCount: itemCount })}
            </AppText>
          </View>
        }
        isFooterEdgeToEdge={isAnswered}
        footer={
          isAnswered ? (
            <VerdictPanel
              verdict={answer === getExpectedAnswer(item) ? 'correct' : 'wrong'}
              action={{
                label: t(isLast ? 'morse:drill.showScore' : 'quiz:nextQuestion'),
                onPress: round.showNextItem,
              }}
            >
              <ItemSolution item={item} />
            </VerdictPanel>
          ) : (
            footer
          )
        }
      />
    </TabletTextScope>
  );
}
