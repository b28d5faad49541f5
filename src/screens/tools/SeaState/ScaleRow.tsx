import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import type { Tone } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';

interface ScaleRowProps {
  level: number;
  /** The lowest levels whose badge has each tone. */
  toneThresholds: Record<'warning' | 'danger', number>;
  name: string;
  range: string;
  description: string;
  children?: ReactNode;
}

/** One level of a scale, as a row of a `ListGroup`. */
export function ScaleRow({
  level,
  toneThresholds,
  name,
  range,
  description,
  children,
}: ScaleRowProps) {
  function getTone(): Tone {
    if (level >= toneThresholds.danger) return 'danger';
    return level >= toneThresholds.warning ? 'warning' : 'primary';
  }

  return (
    <View accessible style={[layout.row, styles.row]}>
      <Badge text={String(level)} tone={getTone()} />
      <View style={[layout.fill, styles.content]}>
        <View style={[layout.wrappedRow, styles.heading]}>
          <AppText variant="subheading" style={layout.shrink}>
            {name}
          </AppText>
          <AppText variant="label" color="primary" style={layout.shrink}>
            {range}
          </AppText>
        </View>
        <AppText variant="caption" color="muted">
          {description}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md },
  content: { gap: SPACING.xs },
  heading: { justifyContent: 'space-between', rowGap: 0 },
});
