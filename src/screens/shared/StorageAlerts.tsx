import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '../../components/common/Notice';
import { Pill } from '../../components/common/Pill';
import { ScreenOffsetContext } from '../../components/common/Screen';
import { groupItems } from '../../domain/arrays';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { setReadFailures } from '../../store/persistence/storageStatusSlice';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';

/** Shows failed reads and writes of stored data above its children. */
export function StorageAlerts({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { t } = useTranslation(['shell', 'common']);
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { readFailures, writeFailure } = useAppSelector(state => state.storageStatus);
  const [alertsHeight, setAlertsHeight] = useState(0);
  const hasAlerts = writeFailure !== null || readFailures.length > 0;

  const readNotices = [...groupItems(readFailures, failure => failure.cause)].map(
    ([cause, failures]) => {
      const dataNames = new Set(failures.map(failure => t(`dataKind.${failure.dataKind}`)));
      const otherFailures = readFailures.filter(failure => failure.cause !== cause);
      return (
        <Notice
          key={cause}
          tone="warning"
          title={t('readFailure.title', { data: [...dataNames].join(t('common:listSeparator')) })}
          message={t(`readFailure.${cause}`)}
        >
          <View style={layout.wrappedRow}>
            <Pill
              label={t('common:dismiss')}
              onPress={() => dispatch(setReadFailures(otherFailures))}
            />
          </View>
        </Notice>
      );
    },
  );

  return (
    <>
      {hasAlerts && (
        <View
          role="alert"
          onLayout={event => setAlertsHeight(event.nativeEvent.layout.height)}
          style={[styles.alerts, { paddingTop: insets.top }]}
        >
          <ScrollView contentContainerStyle={[layout.contentWidth, styles.content]}>
            {writeFailure && (
              <Notice
                tone="danger"
                title={t('writeFailure.title')}
                message={t(`writeFailure.${writeFailure}`)}
              />
            )}
            {readNotices}
          </ScrollView>
        </View>
      )}
      <SafeAreaInsetsContext value={hasAlerts ? { ...insets, top: 0 } : insets}>
        <ScreenOffsetContext value={hasAlerts ? alertsHeight : 0}>{children}</ScreenOffsetContext>
      </SafeAreaInsetsContext>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  alerts: { maxHeight: '40%', backgroundColor: colors.header },
  content: { gap: SPACING.sm, padding: SPACING.sm },
}));
