import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { startAlarmTest } from '../../../store/anchor/liveAnchorSlice';
import { layout } from '../../../styles/layout';

/** "Test alarm" beside the screen's main button. */
export function WatchFooter({ children }: { children: ReactNode }) {
  const { t } = useTranslation('anchor');
  const dispatch = useAppDispatch();
  return (
    <View style={layout.tightRow}>
      <Button
        variant="outline"
        label={t('test')}
        onPress={() => dispatch(startAlarmTest())}
        style={styles.test}
      />
      <View style={layout.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  test: { minWidth: '36%' },
});
