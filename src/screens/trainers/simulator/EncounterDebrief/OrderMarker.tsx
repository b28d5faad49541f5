import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../../components/common/Icon';
import type { Point } from '../../../../components/diagrams/polarGeometry';
import type { Debrief } from '../../../../domain/encounters/grading/gradeRun';
import type { Order } from '../../../../domain/encounters/order';
import type { ColorName } from '../../../../styles/colors';
import { layout } from '../../../../styles/layout';
import { RADIUS } from '../../../../styles/metrics';
import { useTheme } from '../../../../styles/theme';
import { sortBySeverity, VERDICT_STYLES } from './verdictStyles';

export const MARKER_SIZE = 20;

function getOrderIcon(order: Order): IconName {
  if ('turnDeg' in order) return 'ship-wheel';
  return 'speed' in order ? 'speedometer' : 'bullhorn';
}

/** An order takes the colour of a fault or a remark of its own kind and time. */
export function getOrderColor(order: Order, { findings }: Debrief): ColorName {
  const isSignal = 'signalId' in order;
  const finding = sortBySeverity(findings).find(
    ({ timeS, criterion, verdict }) =>
      verdict !== 'pass' && timeS === order.timeS && isSignal === (criterion === 'signals'),
  );
  return finding ? VERDICT_STYLES[finding.verdict].tone : 'primary';
}

interface OrderMarkerProps {
  order: Order;
  debrief: Debrief;
  center: Point;
}

export function OrderMarker({ order, debrief, center: { x, y } }: OrderMarkerProps) {
  const backgroundColor = useTheme().colors[getOrderColor(order, debrief)];
  const position = { left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE / 2 };
  return (
    <View style={[layout.centered, styles.marker, position, { backgroundColor }]}>
      <Icon name={getOrderIcon(order)} size={14} color="slate" />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADIUS.round,
  },
});
