import { useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import type { RuleHeading } from '../../../domain/rules/rule';

type Part = RuleHeading['part'];

/** A part is current once its top is within this distance of the viewport's top. */
const READING_LINE_OFFSET = 48;

/** Links the part bar to the list: it follows the scroll, and scrolls to a selected part. */
export function usePartScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const partTops = useRef(new Map<Part, number>());
  const selectedPart = useRef<Part>(undefined);
  const [currentPart, setCurrentPart] = useState<Part>('A');

  function getSelectedTop(): number | undefined {
    return selectedPart.current && partTops.current.get(selectedPart.current);
  }

  function scrollToSelectedPart() {
    const y = getSelectedTop();
    if (y !== undefined) scrollRef.current?.scrollTo({ y, animated: false });
  }

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
      // The last parts cannot reach the top, so a selected part stays current while its top is in view.
      const selectedY = (getSelectedTop() ?? Infinity) - contentOffset.y;
      if (selectedY > -1 && selectedY < layoutMeasurement.height) return;
      selectedPart.current = undefined;
      const [entry] = [...partTops.current]
        .filter(([, y]) => y <= contentOffset.y + READING_LINE_OFFSET)
        .sort((left, right) => right[1] - left[1]);
      setCurrentPart(entry?.[0] ?? 'A');
    },
  };

  return {
    scrollRef,
    scrollProps,
    currentPart,
    selectPart(part: Part) {
      selectedPart.current = part;
      setCurrentPart(part);
      scrollToSelectedPart();
    },
    /** A part can be selected before it has mounted. */
    setPartTop(part: Part, y: number) {
      partTops.current.set(part, y);
      scrollToSelectedPart();
    },
  };
}
