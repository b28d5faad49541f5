import { lruMemoize } from '@reduxjs/toolkit';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollViewProps } from 'react-native';
import { ScreenList } from '../../../components/common/ScreenList';
import { useIsSheetAtRest } from '../../../components/frame/sheet';
import { SheetScrollArea } from '../../../components/frame/SheetScrollArea';
import { createRange } from '../../../domain/arrays';
import { isDangerous } from '../../../domain/radar/target';
import { filterItemsByQuery } from '../../../domain/text/findTextMatches';
import type { RadarPicture } from '../../../store/radar/readRadarPicture';
import { SPACING } from '../../../styles/metrics';
import { ListFooter } from './list/ListFooter';
import { NoMatchNotice, PositionNotices } from './list/listNotices';
import { useSearchQuery } from './list/SearchQuery';
import { TargetListItem, useRowFormatter, type RowKey } from './list/TargetListItem';
import { TargetDetails } from './target/TargetDetails';
import { useRadarSelector, type VesselFeed } from './useRadar';

/** In viewport heights. Each mounted row is formatted every second. */
const LIST_WINDOW_SIZE = 3;
export const LIST_RESTING_FRACTION = 0.32;
/** With its gap. The sheet's handle and header are as high. */
const MIN_ROW_HEIGHT = 64;
const BATCH_ROW_COUNT = 6;
/** The list grows by pages, so that each update selects few targets. */
const PAGE_ROW_COUNT = 20;
/** The footer is the list's last item, so that it mounts only when it is about to be seen. */
const FOOTER_ITEM = 'footer';

/** Returns the first `maxCount` targets that are within the range or dangerous. */
function listTargets({ targets, settings }: RadarPicture, maxCount: number) {
  const listedTargets = [];
  for (const target of targets) {
    if (listedTargets.length === maxCount) break;
    if (target.rangeNm <= settings.rangeNm || isDangerous(target)) listedTargets.push(target);
  }
  return listedTargets;
}

/** A search covers every tracked target, at any range. */
function searchTargets({ targets }: RadarPicture, query: string) {
  return filterItemsByQuery(targets, query, ({ report }) => [
    report.name ?? '',
    report.mmsi,
    report.callSign ?? '',
  ]);
}

interface RadarSheetContentProps {
  feed: VesselFeed;
  selectedId: string | null;
  onSelect(targetId: string): void;
}

function TargetList(props: RadarSheetContentProps & { scrollProps: ScrollViewProps }) {
  const { feed, selectedId, scrollProps, onSelect } = props;
  const { query } = useSearchQuery();
  const formatRow = useRowFormatter();
  const restingHeight = useWindowDimensions().height * LIST_RESTING_FRACTION;
  const restingRowCount = Math.ceil(restingHeight / MIN_ROW_HEIGHT) - 1;
  const [pageCount, setPageCount] = useState(1);
  const isAtRest = useIsSheetAtRest();
  const maxRowCount = isAtRest ? restingRowCount : pageCount * PAGE_ROW_COUNT;
  const selectTargets = useMemo(
    () => lruMemoize((picture: RadarPicture) => listTargets(picture, maxRowCount)),
    [maxRowCount],
  );
  const rowKeys = useRadarSelector((snapshot): RowKey[] => {
    if (selectedId !== null) return [];
    if (query === null) return createRange(selectTargets(snapshot).length);
    return searchTargets(snapshot, query)
      .slice(0, maxRowCount)
      .map(target => target.id);
  });
  const isComplete = rowKeys.length < maxRowCount;
  const hasFooter = selectedId === null && query === null && isComplete;

  function renderItem({ item }: { item: RowKey }) {
    if (item !== FOOTER_ITEM)
      return (
        <TargetListItem
          rowKey={item}
          selectTargets={selectTargets}
          formatRow={formatRow}
          onSelect={onSelect}
        />
      );
    return (
      <View style={styles.footer}>
        <ListFooter feed={feed} />
      </View>
    );
  }

  function renderHeader() {
    if (query !== null) return rowKeys.length === 0 ? <NoMatchNotice /> : undefined;
    return (
      <>
        <PositionNotices />
        {selectedId !== null && <TargetDetails targetId={selectedId} />}
      </>
    );
  }

  return (
    <ScreenList
      {...scrollProps}
      testID="radar-list"
      data={hasFooter ? [...rowKeys, FOOTER_ITEM] : rowKeys}
      filterKey={JSON.stringify([selectedId, query])}
      keyExtractor={item => String(item)}
      renderItem={renderItem}
      initialNumToRender={BATCH_ROW_COUNT}
      maxToRenderPerBatch={BATCH_ROW_COUNT}
      onEndReached={isComplete || isAtRest ? undefined : () => setPageCount(pageCount + 1)}
      onEndReachedThreshold={1}
      windowSize={LIST_WINDOW_SIZE}
      contentContainerStyle={[scrollProps.contentContainerStyle, styles.rows]}
      ListHeaderComponent={renderHeader()}
      ListHeaderComponentStyle={styles.header}
    />
  );
}

/**
 * The targets, the search results or the selected target's details. They share one list, so that
 * the sheet's gestures stay attached to one native view.
 */
export function RadarSheetContent(props: RadarSheetContentProps) {
  return (
    <SheetScrollArea>
      {scrollProps => <TargetList {...props} scrollProps={scrollProps} />}
    </SheetScrollArea>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 6 },
  header: { gap: SPACING.md },
  footer: { gap: SPACING.md, paddingTop: SPACING.xs },
});
