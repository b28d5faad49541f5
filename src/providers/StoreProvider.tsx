import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Provider } from 'react-redux';
import { useServices } from '../hooks/useServices';
import type { AppStore } from '../store/createAppStore';
import { openAppStore } from '../store/openAppStore';
import { BRAND_COLORS } from '../styles/colors';

/** Continues the launch screen's background until the stored state has loaded. */
export function StoreProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [store, setStore] = useState<AppStore>();

  useEffect(() => {
    void openAppStore(services).then(setStore);
  }, [services]);

  return store ? <Provider store={store}>{children}</Provider> : <View style={styles.launch} />;
}

const styles = StyleSheet.create({
  launch: { flex: 1, backgroundColor: BRAND_COLORS.navy },
});
