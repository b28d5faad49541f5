import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Provider } from 'react-redux';
import type { AppStore } from '../store/createAppStore';
import { BRAND_COLORS } from '../styles/colors';

interface StoreProviderProps {
  storePromise: Promise<AppStore>;
  children: ReactNode;
}

/** Continues the launch screen's background until `storePromise` resolves. Throws if it rejects. */
export function StoreProvider({ storePromise, children }: StoreProviderProps) {
  const [result, setResult] = useState<PromiseSettledResult<AppStore>>();

  useEffect(() => {
    void Promise.allSettled([storePromise]).then(([settledResult]) => setResult(settledResult));
  }, [storePromise]);

  if (!result) return <View style={styles.launch} />;
  if (result.status === 'rejected') throw result.reason;
  return <Provider store={result.value}>{children}</Provider>;
}

const styles = StyleSheet.create({
  launch: { flex: 1, backgroundColor: BRAND_COLORS.navy },
});
