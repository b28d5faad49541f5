import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { ErrorBoundary } from '../../../components/common/ErrorBoundary';
import { Icon } from '../../../components/common/Icon';
import { useIsTextLarge } from '../../../components/common/useTextScale';
import { PaletteScope } from '../../../components/frame/PaletteScope';
import { getSidePadding } from '../../../components/frame/pane';
import { ThemedStatusBar } from '../../../components/frame/ThemedStatusBar';
import { useIsAppVisible } from '../../../hooks/useIsScreenActive';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import type { AlarmKind } from '../../../store/anchor/anchorSelectors';
import { silenceAlarm } from '../../../store/anchor/anchorSlice';
import { layout } from '../../../styles/layout';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { AlarmPosition } from './AlarmPosition';
import { FaultNotice } from './readiness/FaultNotice';

/** In a lower window, the plot needs the icon's room. */
const MIN_HEIGHT_FOR_ICON = 700;

const ICONS = {
  dragging: 'anchor',
  positionJumped: 'map-marker-alert',
  positionLost: 'crosshairs-question',
  serviceEnded: 'cellphone-off',
  test: 'bell-ring',
  check: 'cellphone-check',
} as const;

export function AlarmPage({ kind }: { kind: AlarmKind }) {
  const styles = useStyles();
  const { t } = useTranslation('anchorAlarm');
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const insets = useSafeAreaInsets();
  const isAppVisible = useIsAppVisible();
  const hasSoundFault = useAppSelector(state => state.liveAnchor.faults.sound);
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const hasIcon = !useIsTextLarge() && height >= MIN_HEIGHT_FOR_ICON;
  // A render error in the plot must not unmount the alarm's title and its button.
  const position = kind !== 'test' && isAppVisible && (
    <ErrorBoundary
      onError={error => logger.logError('app.render', error)}
      renderFallback={() => null}
    >
      <PaletteScope palette="dark">
        <AlarmPosition
          isStale={kind !== 'dragging'}
          style={isLandscape ? styles.sidePosition : styles.position}
        />
      </PaletteScope>
    </ErrorBoundary>
  );
  return (
    <View
      role="alert"
      style={[
        styles.page,
        getSidePadding(insets),
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <ThemedStatusBar />
      <View style={layout.fill}>
        <ScrollView contentContainerStyle={[layout.contentWidth, styles.content]}>
          {hasIcon && (
            <View style={[layout.centered, styles.disc]}>
              <Icon name={ICONS[kind]} size={40} color="onPrimary" />
            </View>
          )}
          <AppText role="heading" variant="display" color="danger" isCentered isCompact>
            {t(`${kind}.title`)}
          </AppText>
          <AppText isCentered>{t(`${kind}.message`)}</AppText>
          {hasSoundFault && <FaultNotice fault="sound" />}
          {!isLandscape && position}
        </ScrollView>
        <View style={[layout.contentWidth, styles.footer]}>
          <AppText variant="caption" isCentered isCompact>
            {t(`${kind}.hint`)}
          </AppText>
          <Button
            variant="danger"
            icon="bell-off"
            label={t('silence')}
            onPress={() => dispatch(silenceAlarm())}
            style={styles.button}
          />
        </View>
      </View>
      {isLandscape && position}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: { flex: 1, flexDirection: 'row', backgroundColor: colors.dangerTint },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, padding: SPACING.lg },
  disc: {
    alignSelf: 'center',
    width: 72,
    height: 72,
    borderRadius: RADIUS.round,
    backgroundColor: colors.danger,
  },
  position: { flexGrow: 1, marginTop: SPACING.sm },
  sidePosition: { flex: 1, margin: SPACING.lg, marginStart: 0 },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
  button: { minHeight: 68 },
}));
