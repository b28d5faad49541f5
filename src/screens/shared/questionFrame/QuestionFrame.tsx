import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Screen } from '../../../components/common/Screen';
import { useTextScale } from '../../../components/common/useTextScale';
import {
  MIN_RESTING_CONTENT_HEIGHT,
  SHEET_HANDLE_HEIGHT,
} from '../../../components/frame/instrumentLayout';
import { InstrumentScreen } from '../../../components/frame/InstrumentScreen';
import { usePane } from '../../../components/frame/pane';
import type { FooterProps } from '../../../components/frame/ScreenFooter';
import { TabletTextScope, useIsTablet } from '../../../components/quiz/TabletTextScope';
import { MAX_VERDICT_HEIGHT_FRACTION } from '../../../components/quiz/VerdictPanel';
import { layout } from '../../../styles/layout';
import { HEADER_HEIGHT, SPACING } from '../../../styles/metrics';
import { QuestionView, type QuestionViewProps } from '../QuestionView';
import { getAspectRatio, QuestionPicture } from './QuestionPicture';

/** Fixed, so that a countdown that appears or disappears moves nothing. */
const STATUS_HEIGHT = 32;
const MIN_SPACIOUS_HEIGHT = 780;

interface QuestionFrameProps extends QuestionViewProps, FooterProps {
  title: string;
  /** A row under the header, such as progress and a countdown. */
  status: ReactNode;
  /** Replaces going back. */
  onClose?(): void;
}

/**
 * The screen of one multiple-choice question. Its figure stays in view above the options. Give
 * each question its own `key`.
 */
export function QuestionFrame({
  title,
  status,
  onClose,
  footer,
  isFooterEdgeToEdge,
  question: { figure, ...question },
  ...optionProps
}: QuestionFrameProps) {
  const { height } = useWindowDimensions();
  const { width, insets } = usePane();
  const frameProps = {
    title,
    backButton: 'close',
    onBack: onClose,
    footer: footer && <TabletTextScope>{footer}</TabletTextScope>,
    isFooterEdgeToEdge,
  } as const;
  const statusRow = <View style={[layout.row, styles.status]}>{status}</View>;
  const isTall = height / useTextScale() >= MIN_SPACIOUS_HEIGHT;
  const isSpacious = useIsTablet() || (isTall && !figure);
  const content = (
    <TabletTextScope>
      <QuestionView question={question} isSpacious={isSpacious} {...optionProps} />
    </TabletTextScope>
  );
  if (!figure) {
    return (
      <Screen {...frameProps} headerContent={statusRow}>
        {content}
      </Screen>
    );
  }

  const pictureHeight = insets.top + HEADER_HEIGHT + STATUS_HEIGHT + width / getAspectRatio(figure);
  // A lower sheet would rise to hold the verdict, and move the options.
  const minSheetHeight =
    height * MAX_VERDICT_HEIGHT_FRACTION + SHEET_HANDLE_HEIGHT + MIN_RESTING_CONTENT_HEIGHT;
  return (
    <InstrumentScreen
      {...frameProps}
      isSheetFixed
      restingFraction={Math.max(minSheetHeight, height - pictureHeight) / height}
      overlay={statusRow}
      renderPicture={area => (
        <QuestionPicture
          area={{ ...area, insets: { ...area.insets, top: area.insets.top + STATUS_HEIGHT } }}
          figure={figure}
          margin={SPACING.lg}
          isRevealed={optionProps.correctIndexes !== undefined}
        />
      )}
    >
      {content}
    </InstrumentScreen>
  );
}

const styles = StyleSheet.create({
  status: { height: STATUS_HEIGHT },
});
