import { View } from 'react-native';
import { AppText } from '../../../../../components/common/AppText';
import { Icon } from '../../../../../components/common/Icon';
import { LeftToRight } from '../../../../../components/common/LeftToRight';
import { Touchable } from '../../../../../components/common/Touchable';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { layout } from '../../../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../../../styles/metrics';
import { createThemedStyles } from '../../../../../styles/theme';
import { formatRunTime } from '../../shared/formatReadings';
import { useBridgeSelector, useBridgeStore } from '../bridgeStore';
import { LiveText } from '../readouts/LiveText';

export function ClockControl() {
  const { t } = useTranslation('simulator');
  const styles = useStyles();
  const { dispatch } = useBridgeStore();
  const isPaused = useBridgeSelector(({ session }) => session.isPaused);
  const timeRate = useBridgeSelector(({ session }) => session.timeRate);
  const color = isPaused ? 'onPrimary' : 'text';
  return (
    <LeftToRight style={styles.control}>
      <Touchable
        aria-label={t(isPaused ? 'run' : 'pause')}
        onPress={() => dispatch({ type: 'togglePause' })}
        style={[styles.toggle, isPaused && styles.pausedToggle]}
      >
        <Icon name={isPaused ? 'play' : 'pause'} color={color} />
      </Touchable>
      {/* Inside the button, its label would hide the time from a screen reader. */}
      <View style={styles.time}>
        <LiveText
          role="timer"
          variant="subheading"
          color={color}
          selectText={({ frame }) => formatRunTime(frame.timeS)}
        />
      </View>
      <Touchable
        isRepeatable
        aria-label={t('timeRate', { rate: timeRate })}
        onPress={() => dispatch({ type: 'cycleTimeRate' })}
        style={[layout.centered, styles.rate]}
      >
        <AppText variant="label" color="muted" isCompact>{`${timeRate}×`}</AppText>
      </Touchable>
    </LeftToRight>
  );
}

const useStyles = createThemedStyles(colors => ({
  control: {
    flexDirection: 'row',
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.round,
    backgroundColor: colors.card,
  },
  toggle: {
    width: 100,
    justifyContent: 'center',
    alignItems: 'flex-start',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.round,
    backgroundColor: colors.raised,
  },
  pausedToggle: { backgroundColor: colors.primary },
  time: {
    position: 'absolute',
    left: 40,
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  rate: { width: MIN_TOUCH_SIZE },
}));
