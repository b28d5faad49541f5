import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { useObservable } from '../../../../components/common/useObservable';
import { useIsTextLarge } from '../../../../components/common/useTextScale';
import type { PictureArea } from '../../../../components/frame/instrumentLayout';
import {
  InstrumentScreen,
  type InstrumentScreenProps,
} from '../../../../components/frame/InstrumentScreen';
import { usePane } from '../../../../components/frame/pane';
import { TabletTextScope } from '../../../../components/quiz/TabletTextScope';
import { createObservable, type Observable } from '../../../../domain/observable';
import { layout } from '../../../../styles/layout';
import { GivenFigures, type GivenText } from './GivenFigures';

const MAX_PINNED_COUNT = 3;
const MIN_FULL_PANEL_WIDTH = 360;
/** What one row of the panel holds below that width. */
const MAX_NARROW_CHARACTER_COUNT = 34;

function countPinnedGivens(givens: readonly GivenText[], isNarrow: boolean): number {
  const characterCount = givens
    .slice(0, MAX_PINNED_COUNT)
    .reduce((sum, { label, value }) => sum + Math.max(label.length, value.length), 0);
  const isTooLong = isNarrow && characterCount > MAX_NARROW_CHARACTER_COUNT;
  // Four figures are usually two pairs, such as two positions.
  return isTooLong || givens.length === MAX_PINNED_COUNT + 1 ? 2 : MAX_PINNED_COUNT;
}

interface InsetPictureProps extends Pick<InstrumentScreenProps, 'renderPicture'> {
  area: PictureArea;
  /** Undefined until the pinned figures' first layout. */
  panelHeight: Observable<number | undefined>;
}

function InsetPicture({ area, panelHeight, renderPicture }: InsetPictureProps) {
  const topInset = useObservable(panelHeight);
  if (topInset === undefined) return null;
  return (
    <>{renderPicture({ ...area, insets: { ...area.insets, top: area.insets.top + topInset } })}</>
  );
}

export interface ProblemFrameProps extends Omit<InstrumentScreenProps, 'overlay'> {
  task: string;
  givens: readonly GivenText[];
  /** The tables that the problem prints. */
  extracts?: ReactNode;
  /** Puts `children`, which are then the marks and the working, before the statement. */
  isSolved?: boolean;
}

/** The screen of a navigation problem or a radar plot. The first figures stay over the picture. */
export function ProblemFrame({
  task,
  givens,
  extracts,
  isSolved,
  renderPicture,
  children,
  ...screenProps
}: ProblemFrameProps) {
  const [panelHeight] = useState(() => createObservable<number | undefined>(undefined));
  const isNarrow = usePane().width < MIN_FULL_PANEL_WIDTH;
  // On a small phone, a solution needs the whole picture.
  const pinnedCount =
    useIsTextLarge() || (isNarrow && isSolved) ? 0 : countPinnedGivens(givens, isNarrow);

  function measurePanel({ nativeEvent }: LayoutChangeEvent) {
    // A screen that is covered by another can report an empty box.
    if (nativeEvent.layout.width > 0) panelHeight.set(nativeEvent.layout.height);
  }

  return (
    <InstrumentScreen
      restingFraction={0.52}
      {...screenProps}
      renderPicture={area => <InsetPicture {...{ area, panelHeight, renderPicture }} />}
      overlay={
        <View testID="pinned-figures" onLayout={measurePanel} style={layout.contentWidth}>
          <GivenFigures surface="slate" givens={givens.slice(0, pinnedCount)} />
        </View>
      }
    >
      <TabletTextScope>
        {isSolved && children}
        <AppText variant="label" weight="regular">
          {task}
        </AppText>
        <GivenFigures surface="card" givens={givens.slice(pinnedCount)} />
        {extracts}
        {!isSolved && children}
      </TabletTextScope>
    </InstrumentScreen>
  );
}
