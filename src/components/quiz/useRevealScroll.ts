import { useEffect, useRef, type RefObject } from 'react';
import { useWindowDimensions, type HostInstance, type ScrollView, type View } from 'react-native';
import { useIsMotionReduced } from '../common/useIsMotionReduced';
import { getScrollDistance, type VerticalSpan } from './getScrollDistance';

/** The options that a revealed answer marks. A correct choice has only `correct`. */
export type MarkedOptionRefs = Record<'correct' | 'wrong', RefObject<View | null>>;

function measureSpan(view: HostInstance): Promise<VerticalSpan> {
  return new Promise(resolve =>
    view.measureInWindow((_x, y, _width, height) => resolve({ top: y, bottom: y + height })),
  );
}

/**
 * Scrolls the marked options into the viewport that a `VerdictPanel` leaves. Returns the scroll props
 * of the screen, and `markedOptionRefs` for its `AnswerOptions`.
 */
export function useRevealScroll(isRevealed: boolean) {
  const isMotionReduced = useIsMotionReduced();
  const { width, height } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const correctRef = useRef<View>(null);
  const wrongRef = useRef<View>(null);
  const offsetYRef = useRef(0);

  useEffect(() => {
    if (!isRevealed) return;
    async function scrollToMarkedOptions() {
      const scrollView = scrollRef.current?.getNativeScrollRef();
      if (!scrollView || !correctRef.current) return;
      const [viewport, correctSpan, chosenSpan] = await Promise.all([
        measureSpan(scrollView),
        measureSpan(correctRef.current),
        measureSpan(wrongRef.current ?? correctRef.current),
      ]);
      // The choice has priority, because the panel repeats the correct answer.
      const distance = getScrollDistance(viewport, chosenSpan, correctSpan);
      if (distance === 0) return;
      scrollRef.current?.scrollTo({ y: offsetYRef.current + distance, animated: !isMotionReduced });
    }
    // Android limits `scrollTo` by the mounted viewport, which shrinks in the next frame.
    const frameId = requestAnimationFrame(() => void scrollToMarkedOptions());
    return () => cancelAnimationFrame(frameId);
  }, [height, isMotionReduced, isRevealed, width]);

  return {
    markedOptionRefs: { correct: correctRef, wrong: wrongRef },
    scrollRef,
    onScrollOffsetChange(offsetY: number) {
      offsetYRef.current = offsetY;
    },
  };
}
