import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Provider } from 'react-redux';
import type { AppStore } from '../store/createAppStore';
import { BRAND_COLORS } from '../styles/colors';

interface StoreProviderProps {
  storePromise: Promise<AppStore>;
  children: ReactNode;
}

/** Continues the launch screen's background until the stored state has loaded. */
export function StoreProvider({ storePromise, children }: StoreProviderProps) {
  const [store, setStore] = useState<AppStore>();

  useEffect(() => {
    void storePromise.then(setStore);
  }, [storePromise]);

  return store ? <Provider store={store}>{children}</Provider> : <View style={styles.launch} />;
}

const styles = StyleSheet.create({
  launch: { flex: 1, backgroundColor: BRAND_COLORS.navy },
});
