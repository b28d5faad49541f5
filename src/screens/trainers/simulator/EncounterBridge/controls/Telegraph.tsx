import { View } from 'react-native';
import { AppText } from '../../../../../components/common/AppText';
import { Icon } from '../../../../../components/common/Icon';
import { LeftToRight } from '../../../../../components/common/LeftToRight';
import { Touchable } from '../../../../../components/common/Touchable';
import { SPEED_SETTINGS, type SpeedSetting } from '../../../../../domain/encounters/order';
import { formatDecimal } from '../../../../../domain/text/formatNumbers';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { layout } from '../../../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../../../styles/metrics';
import { createThemedStyles } from '../../../../../styles/theme';
import { useCommandLabels } from '../../shared/useCommandLabels';
import { useBridgeSelector, useBridgeStore } from '../bridgeStore';
import { LiveText } from '../readouts/LiveText';

function useTelegraph() {
  const { dispatch } = useBridgeStore();
  const category = useBridgeSelector(({ frame }) => frame.own.category);
  const currentSetting = useBridgeSelector(({ frame }) => frame.own.speedSetting);
  return {
    ...useCommandLabels(category),
    currentSetting,
    /** From the slowest. */
    settings: SPEED_SETTINGS.filter(
      speed => speed !== 'astern' || category !== 'sailing',
    ).reverse(),
    orderSpeed(speed: SpeedSetting) {
      if (speed !== currentSetting) dispatch({ type: 'giveOrder', command: { speed } });
    },
  };
}

/** The ordered setting, with the speed that own ship is making. */
function CurrentSetting({ label }: { label: string }) {
  const { t } = useTranslation('simulator');
  const styles = useStyles();
  return (
    <View style={[layout.centered, styles.current]}>
      <AppText variant="caption" weight="bold" isCompact numberOfLines={1}>
        {label}
      </AppText>
      <LiveText
        variant="micro"
        color="primary"
        selectText={({ frame }) => t('knots', { value: formatDecimal(frame.own.speedKn, 1) })}
      />
    </View>
  );
}

/** Every setting in a row. Pressing one orders it. */
export function Telegraph() {
  const styles = useStyles();
  const {
    settings,
    currentSetting,
    orderSpeed,
    speedControlName,
    formatSpeedSetting,
    formatShortSetting,
  } = useTelegraph();
  return (
    <LeftToRight role="radiogroup" aria-label={speedControlName} style={styles.telegraph}>
      <View style={styles.rail} />
      {settings.map(speed => (
        <Touchable
          key={speed}
          role="radio"
          aria-label={formatSpeedSetting(speed)}
          aria-checked={speed === currentSetting}
          onPress={() => orderSpeed(speed)}
          style={speed !== currentSetting && styles.setting}
        >
          {speed === currentSetting ? (
            <CurrentSetting label={formatShortSetting(speed)} />
          ) : (
            <>
              <View style={[styles.detent, speed === 'astern' && styles.asternDetent]} />
              <AppText
                variant="micro"
                color={speed === 'astern' ? 'danger' : 'muted'}
                isCompact
                numberOfLines={1}
              >
                {formatShortSetting(speed)}
              </AppText>
            </>
          )}
        </Touchable>
      ))}
    </LeftToRight>
  );
}

/** An upright telegraph for a low screen. It shows only the settings next to the current one. */
export function TelegraphStepper() {
  const styles = useStyles();
  const { settings, currentSetting, orderSpeed, formatSpeedSetting, formatShortSetting } =
    useTelegraph();

  function renderStep(direction: 1 | -1) {
    const speed = settings[settings.indexOf(currentSetting) + direction] ?? currentSetting;
    return (
      <Touchable
        isRepeatable
        aria-label={formatSpeedSetting(speed)}
        disabled={speed === currentSetting}
        onPress={() => orderSpeed(speed)}
        style={[layout.centered, styles.step]}
      >
        <Icon name={direction > 0 ? 'chevron-up' : 'chevron-down'} size={20} />
        {speed !== currentSetting && (
          <AppText variant="micro" color="muted" isCompact numberOfLines={1}>
            {formatShortSetting(speed)}
          </AppText>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.stepper}>
      {renderStep(1)}
      <CurrentSetting label={formatShortSetting(currentSetting)} />
      {renderStep(-1)}
    </View>
  );
}

const PANEL_RADIUS = RADIUS.md + SPACING.xs;

const useStyles = createThemedStyles(colors => ({
  telegraph: { flexDirection: 'row', borderRadius: PANEL_RADIUS, backgroundColor: colors.card },
  rail: {
    position: 'absolute',
    left: SPACING.xxl,
    right: SPACING.xl,
    top: 13,
    height: 2,
    backgroundColor: colors.track,
  },
  setting: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 40,
    alignItems: 'center',
    gap: 6,
    paddingTop: 11,
  },
  detent: { width: 6, height: 6, borderRadius: RADIUS.round, backgroundColor: colors.primary },
  asternDetent: { backgroundColor: colors.danger },
  current: {
    minWidth: 66,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    borderWidth: 1.5,
    borderColor: colors.primary,
    borderRadius: PANEL_RADIUS,
    backgroundColor: colors.tint,
  },
  stepper: { minWidth: 84, borderRadius: PANEL_RADIUS, backgroundColor: colors.card },
  step: { height: MIN_TOUCH_SIZE },
}));
