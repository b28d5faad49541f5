import { useCallback, useEffect, useRef, useState } from 'react';
import type { FlatList, ViewToken } from 'react-native';
import type { RuleHeading } from '../../../domain/rules/rule';

const RETRY_DELAY_MS = 100;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50 };

/** Links the part bar to a list of `rows`: it follows the scroll, and scrolls to a selected part. */
export function usePartScroll<Row extends { rule: RuleHeading }>(rows: readonly Row[]) {
  const ref = useRef<FlatList<Row>>(null);
  const retryTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [visibleParts, setVisibleParts] = useState<RuleHeading['part'][]>([]);
  const [selectedPart, setSelectedPart] = useState<RuleHeading['part']>();
  useEffect(() => () => clearTimeout(retryTimer.current), []);

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Row>[] }) => {
      setVisibleParts(viewableItems.map(({ item }) => item.rule.part));
    },
    [],
  );

  function scrollToIndex(index: number) {
    clearTimeout(retryTimer.current);
    ref.current?.scrollToIndex({ index, animated: false });
  }

  return {
    // The last parts cannot reach the top, so a selected part stays current while it is in view.
    currentPart:
      visibleParts.find(part => part === selectedPart) ?? visibleParts[0] ?? selectedPart ?? 'A',
    selectPart(part: RuleHeading['part']) {
      setSelectedPart(part);
      scrollToIndex(rows.findIndex(({ rule }) => rule.part === part));
    },
    listProps: {
      ref,
      onViewableItemsChanged,
      viewabilityConfig: VIEWABILITY_CONFIG,
      onScrollBeginDrag: () => setSelectedPart(undefined),
      // A row has no position until the list has scrolled near enough to render it.
      onScrollToIndexFailed({
        index,
        averageItemLength,
      }: {
        index: number;
        averageItemLength: number;
      }) {
        ref.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
        retryTimer.current = setTimeout(() => scrollToIndex(index), RETRY_DELAY_MS);
      },
    },
  };
}
