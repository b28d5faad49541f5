import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../../components/common/Screen';
import type { PictureArea } from '../../../components/frame/instrumentLayout';
import {
  InstrumentScreen,
  type InstrumentScreenProps,
} from '../../../components/frame/InstrumentScreen';
import { useHasSidePanel, useHasTwoColumns } from '../../../components/frame/pane';
import { SCENE_ASPECT_RATIO } from '../../../components/lights/Seascape';
import { TabletTextScope } from '../../../components/quiz/TabletTextScope';
import type { StudyFigureReference } from '../../../domain/studyFigure';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../../styles/metrics';
import { QuestionPicture } from '../../shared/questionFrame/QuestionPicture';
import { StudyFigure } from '../../shared/StudyFigure';
import { Thumbnail } from '../../shared/Thumbnail';

const STATUS_HEIGHT = 40;

function ExaminerPicture() {
  return (
    <View style={styles.examiner}>
      <Thumbnail kind="trainer" id="oral" isLarge />
    </View>
  );
}

function OralPicture({ area, figure }: { area: PictureArea; figure?: StudyFigureReference }) {
  const insets = { ...area.insets, top: area.insets.top + STATUS_HEIGHT };
  if (figure) {
    return (
      <QuestionPicture
        area={{ ...area, insets }}
        figure={figure}
        margin={SPACING.lg}
        isRevealed={false}
      />
    );
  }
  return (
    <View style={[styles.uncovered, insets]}>
      <ExaminerPicture />
    </View>
  );
}

interface OralFrameProps extends Pick<
  InstrumentScreenProps,
  'title' | 'actions' | 'footer' | 'scrollRef'
> {
  /** A row under the header. */
  status: ReactNode;
  /** Without one, the examiner is pictured. */
  figure: StudyFigureReference | undefined;
  children: ReactNode;
}

/** A card's figure above the examiner's questions or, in landscape, filling the side. */
export function OralFrame({ status, figure, children, ...screenProps }: OralFrameProps) {
  const maxFigureWidth = useHasTwoColumns() ? MAX_CONTENT_WIDTH : undefined;
  const content = <TabletTextScope>{children}</TabletTextScope>;
  if (useHasSidePanel()) {
    return (
      <InstrumentScreen
        {...screenProps}
        isSheetFixed
        overlay={status}
        renderPicture={area => <OralPicture area={area} figure={figure} />}
      >
        {content}
      </InstrumentScreen>
    );
  }
  return (
    <Screen
      {...screenProps}
      headerContent={status}
      figureAspectRatio={SCENE_ASPECT_RATIO}
      figure={
        figure ? <StudyFigure figure={figure} maxWidth={maxFigureWidth} /> : <ExaminerPicture />
      }
    >
      {content}
    </Screen>
  );
}

const styles = StyleSheet.create({
  examiner: { overflow: 'hidden', borderRadius: RADIUS.md },
  uncovered: { position: 'absolute', justifyContent: 'center', padding: SPACING.lg },
});
