import { View } from 'react-native';
import { AppText } from '../../../../../components/common/AppText';
import { isTurning } from '../../../../../domain/encounters/ship';
import { formatBearing } from '../../../../../domain/text/formatNumbers';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { layout } from '../../../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../../../styles/metrics';
import { createThemedStyles } from '../../../../../styles/theme';
import { useBridgeSelector } from '../bridgeStore';
import { LiveText } from './LiveText';

/** The ordered course, and the wind if it matters. */
export function OwnShipReadout() {
  const { t } = useTranslation('simulator');
  const styles = useStyles();
  const windFromDeg = useBridgeSelector(({ session }) => session.setup.windFromDeg);
  return (
    <View accessible style={[layout.centered, styles.readout]}>
      <LiveText
        variant="label"
        isCentered
        numberOfLines={2}
        selectText={({ frame: { own } }) =>
          t(isTurning(own) ? 'comingTo' : 'steadyOn', {
            course: formatBearing(own.orderedHeadingDeg),
          })
        }
      />
      {windFromDeg !== undefined && (
        <AppText variant="micro" color="muted" isCompact>
          {`${t('windFrom')} ${formatBearing(windFromDeg)}`}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  readout: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.round,
    backgroundColor: colors.slate,
  },
}));
