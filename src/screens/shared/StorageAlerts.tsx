import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '../../components/common/Notice';
import { ScreenOffsetContext } from '../../components/frame/KeyboardAvoidingScreen';
import { getSidePadding } from '../../components/frame/pane';
import { groupItems } from '../../domain/arrays';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { ReadFailureNotice } from './ReadFailureNotice';

/** Shows failed reads and writes of stored data above its children. */
export function StorageAlerts({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { t } = useTranslation('shell');
  const insets = useSafeAreaInsets();
  const readFailures = useAppSelector(state => state.storageStatus.readFailures);
  const writeFailure = useAppSelector(state => state.storageStatus.writeFailure);
  const [alertsHeight, setAlertsHeight] = useState(0);
  const shownFailures = readFailures.filter(failure => !failure.isDismissed);
  const hasAlerts = writeFailure !== null || shownFailures.length > 0;

  return (
    <>
      {hasAlerts && (
        <View
          role="alert"
          onLayout={event => setAlertsHeight(event.nativeEvent.layout.height)}
          style={[styles.alerts, getSidePadding(insets), { paddingTop: insets.top }]}
        >
          <ScrollView contentContainerStyle={[layout.contentWidth, styles.content]}>
            {writeFailure && (
              <Notice
                tone="danger"
                title={t('writeFailure.title')}
                message={t(`writeFailure.${writeFailure}`)}
              />
            )}
            {[...groupItems(shownFailures, failure => failure.cause)].map(([cause, failures]) => (
              <ReadFailureNotice key={cause} cause={cause} failures={failures} />
            ))}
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
  alerts: { maxHeight: '40%', backgroundColor: colors.page },
  content: { gap: SPACING.sm, padding: SPACING.sm },
}));
