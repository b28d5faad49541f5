import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

/** Returns a `Screen`'s `scrollRef`. The page returns to its top when `contentKey` changes. */
export function useScrollReset(contentKey: string) {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [contentKey]);
  return scrollRef;
}
