import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

/** Returns the ref of a scroll view that returns to its top whenever `pageKey` changes. */
export function useScrollReset(pageKey: string | number) {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [pageKey]);
  return scrollRef;
}
