import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Screen } from '../../../components/common/Screen';
import { InstrumentScreen } from '../../../components/frame/InstrumentScreen';
import { usePane } from '../../../components/frame/pane';
import type { FooterProps } from '../../../components/frame/ScreenFooter';
import { SCENE_ASPECT_RATIO } from '../../../components/lights/Seascape';
import { layout } from '../../../styles/layout';
import { HEADER_HEIGHT } from '../../../styles/metrics';
import { QuestionView, type QuestionViewProps } from '../QuestionView';
import { QuestionPicture } from './QuestionPicture';

const MAX_FIGURE_HEIGHT_FRACTION = 0.27;
/** Fixed, so that a countdown that appears or disappears moves nothing. */
const STATUS_HEIGHT = 32;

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
    footer,
    isFooterEdgeToEdge,
  } as const;
  const statusRow = <View style={[layout.row, styles.status]}>{status}</View>;
  const content = <QuestionView question={question} {...optionProps} />;
  if (!figure) {
    return (
      <Screen {...frameProps} headerContent={statusRow}>
        {content}
      </Screen>
    );
  }

  const figureHeight = Math.min(height * MAX_FIGURE_HEIGHT_FRACTION, width / SCENE_ASPECT_RATIO);
  return (
    <InstrumentScreen
      {...frameProps}
      isSheetFixed
      restingFraction={1 - (insets.top + HEADER_HEIGHT + STATUS_HEIGHT + figureHeight) / height}
      overlay={statusRow}
      renderPicture={area => (
        <QuestionPicture
          area={{ ...area, insets: { ...area.insets, top: area.insets.top + STATUS_HEIGHT } }}
          figure={figure}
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
