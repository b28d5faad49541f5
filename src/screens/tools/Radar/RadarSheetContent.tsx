import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { ScreenList } from '../../../components/common/ScreenList';
import { SheetScrollArea } from '../../../components/frame/SheetScrollArea';
import { isDangerous } from '../../../domain/radar/target';
import { filterItemsByQuery } from '../../../domain/text/findTextMatches';
import type { RadarPicture } from '../../../store/radar/readRadarPicture';
import { SPACING } from '../../../styles/metrics';
import { ListFooter } from './list/ListFooter';
import { NoMatchNotice, PositionNotices } from './list/listNotices';
import { TargetListItem } from './list/TargetListItem';
import { TargetDetails } from './target/TargetDetails';
import { useRadarSelector, type VesselFeed } from './useRadar';

/** In viewport heights. Each mounted row is formatted every second. */
const LIST_WINDOW_SIZE = 3;
const INITIAL_ROW_COUNT = 5;

/** A search covers every tracked target, at any range. */
function filterTargets({ targets, settings }: RadarPicture, query: string | null) {
  if (query === null) {
    return targets.filter(target => target.rangeNm <= settings.rangeNm || isDangerous(target));
  }
  return filterItemsByQuery(targets, query, ({ report }) => [
    report.name ?? '',
    report.mmsi,
    report.callSign ?? '',
  ]);
}

/** Selects the ids as one string, so it renders only when the targets or their order change. */
function useListedTargetIds(query: string | null, isEnabled: boolean): string[] {
  const joinedIds = useRadarSelector(snapshot => {
    const targets = isEnabled ? filterTargets(snapshot, query) : [];
    return targets.map(target => target.id).join(',');
  });
  return useMemo(() => (joinedIds === '' ? [] : joinedIds.split(',')), [joinedIds]);
}

interface RadarSheetContentProps {
  feed: VesselFeed;
  /** Null while the search is closed. */
  query: string | null;
  selectedId: string | null;
  onSelect(targetId: string): void;
}

/**
 * The targets, the search results or the selected target's details. They share one list, so that
 * the sheet's gestures stay attached to one native view.
 */
export function RadarSheetContent({ feed, query, selectedId, onSelect }: RadarSheetContentProps) {
  const targetIds = useListedTargetIds(query, selectedId === null);
  const isOverview = selectedId === null && query === null;

  function renderHeader() {
    if (query !== null) return targetIds.length === 0 ? <NoMatchNotice /> : undefined;
    return (
      <>
        <PositionNotices />
        {selectedId !== null && <TargetDetails targetId={selectedId} />}
      </>
    );
  }

  return (
    <SheetScrollArea>
      {scrollProps => (
        <ScreenList
          {...scrollProps}
          testID="radar-list"
          data={targetIds}
          filterKey={JSON.stringify([selectedId, query])}
          keyExtractor={targetId => targetId}
          renderItem={({ item }) => <TargetListItem targetId={item} onSelect={onSelect} />}
          initialNumToRender={INITIAL_ROW_COUNT}
          windowSize={LIST_WINDOW_SIZE}
          contentContainerStyle={[scrollProps.contentContainerStyle, styles.rows]}
          ListHeaderComponent={renderHeader()}
          ListHeaderComponentStyle={styles.header}
          ListFooterComponent={isOverview ? <ListFooter feed={feed} /> : undefined}
          ListFooterComponentStyle={styles.footer}
        />
      )}
    </SheetScrollArea>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 6 },
  header: { gap: SPACING.md },
  footer: { gap: SPACING.md, paddingTop: SPACING.xs },
});
