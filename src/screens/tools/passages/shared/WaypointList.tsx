import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ScreenList } from '../../../../components/common/ScreenList';
import { useMountedRange } from '../../../../components/common/useMountedRange';
import { useHasSidePanel } from '../../../../components/frame/pane';
import { SheetScrollArea } from '../../../../components/frame/SheetScrollArea';
import { createRange } from '../../../../domain/arrays';
import { layout } from '../../../../styles/layout';

/** Each edit renders every mounted row again, so few are mounted. The window is in list heights. */
const VIRTUALIZATION = { initialNumToRender: 4, maxToRenderPerBatch: 2, windowSize: 3 };
/** The header and the rows. In a window up to this high, the header fills the resting sheet. */
const SHEET_BLOCKS = { blockCount: 2, initialIndex: 0, blockHeight: 1050 };

interface WaypointListProps {
  header: ReactNode;
  /** Follows `header`, below what a resting sheet shows. It mounts with the rows. */
  subheader: ReactNode;
  /** The rows run from `startIndex` to before `endIndex`. */
  startIndex?: number;
  endIndex: number;
  renderRow(index: number): ReactElement;
  /** Virtualized like a row. */
  footer: ReactElement | null;
}

/** The virtualized content of a passage's sheet. */
export function WaypointList({
  header,
  subheader,
  startIndex = 0,
  endIndex,
  renderRow,
  footer,
}: WaypointListProps) {
  const hasRows = useMountedRange(SHEET_BLOCKS).endIndex > 1;
  const hasSubheader = useHasSidePanel() || hasRows;
  const indexes = hasRows ? createRange(endIndex + 1).slice(startIndex) : [];
  return (
    <SheetScrollArea>
      {scrollProps => (
        <ScreenList
          {...scrollProps}
          {...VIRTUALIZATION}
          data={indexes}
          keyExtractor={index => (index === endIndex ? 'footer' : String(index))}
          ListHeaderComponent={
            <View style={layout.tightColumn}>
              {header}
              {hasSubheader && subheader}
            </View>
          }
          renderItem={({ item: index }) => (index === endIndex ? footer : renderRow(index))}
        />
      )}
    </SheetScrollArea>
  );
}
