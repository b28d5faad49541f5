import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon, type IconName } from '../../../components/common/Icon';
import { createRange } from '../../../domain/arrays';
import { formatGatewayAddress, type GatewayAddress } from '../../../domain/nmea/gatewayAddress';
import { useShipData } from '../../../hooks/useShipData';
import { useTranslation } from '../../../i18n/useTranslation';
import type { LinkStatus } from '../../../services/shipData/ShipDataLink';
import { TONE_COLORS, type Tone } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { RADIUS } from '../../../styles/metrics';
import { createThemedStyles, useTheme } from '../../../styles/theme';
import { ReadoutPanel } from '../../shared/ReadoutPanel';

const DOT_COUNT = 3;

const STATUS_APPEARANCES: Record<LinkStatus, { icon: IconName; tone: Tone }> = {
  off: { icon: 'wifi-off', tone: 'neutral' },
  connecting: { icon: 'wifi-sync', tone: 'primary' },
  waiting: { icon: 'wifi', tone: 'warning' },
  receiving: { icon: 'wifi', tone: 'success' },
  reconnecting: { icon: 'wifi-alert', tone: 'warning' },
};

/** The ship and the phone, joined through the gateway by a line in the colour of `status`. */
function LinkPicture({ status }: { status: LinkStatus }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon, tone } = STATUS_APPEARANCES[status];
  const { foreground, background } = TONE_COLORS[tone];
  const dots = (
    <View style={styles.dots}>
      {createRange(DOT_COUNT).map(index => (
        <View key={index} style={[styles.dot, { backgroundColor: colors[foreground] }]} />
      ))}
    </View>
  );
  return (
    <View aria-hidden style={layout.tightRow}>
      <View style={[layout.centered, styles.node]}>
        <Icon name="ferry" size={30} color="text" />
      </View>
      {dots}
      <View style={[layout.centered, styles.node, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={30} color={foreground} />
      </View>
      {dots}
      <View style={[layout.centered, styles.node]}>
        <Icon name="cellphone" size={30} color="text" />
      </View>
    </View>
  );
}

export function LinkPanel({ address }: { address: GatewayAddress | null }) {
  const { t } = useTranslation('ship');
  const status = useShipData(snapshot => snapshot.status);
  const hasLines = useShipData(snapshot => snapshot.lineCount > 0);
  const messageKey = status === 'waiting' && hasLines ? 'unreadable' : status;
  return (
    <ReadoutPanel>
      <LinkPicture status={status} />
      <View aria-live="polite">
        <AppText variant="heading" isCentered>
          {t(`status.${messageKey}`)}
        </AppText>
        <AppText variant="label" weight="regular" color="muted" isCentered>
          {t(`advice.${messageKey}`, { address: address ? formatGatewayAddress(address) : '' })}
        </AppText>
      </View>
    </ReadoutPanel>
  );
}

const useStyles = createThemedStyles(colors => ({
  node: { width: 56, height: 56, borderRadius: RADIUS.round, backgroundColor: colors.card },
  dots: { flex: 1, flexDirection: 'row', justifyContent: 'space-around' },
  dot: { width: 5, height: 5, borderRadius: RADIUS.round },
}));
