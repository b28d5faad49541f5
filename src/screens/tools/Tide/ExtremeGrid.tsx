import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { Touchable } from '../../../components/common/Touchable';
import type { Port } from '../../../domain/tides/port';
import type { TideExtreme } from '../../../domain/tides/tideExtremes';
import { useTranslation } from '../../../i18n/useTranslation';
import { SPACING } from '../../../styles/metrics';
import { useHeightNotes, useTideFormats } from '../shared/tides/useTideFormats';

interface ExtremeGridProps {
  port: Port;
  extremes: readonly TideExtreme[];
  onSelect(timeMs: number): void;
}

/** The day's high and low waters, four to a row, in the direction of the curve. */
export function ExtremeGrid({ port, extremes, onSelect }: ExtremeGridProps) {
  const { t } = useTranslation('tides');
  const { formatHeight, formatTime, describeExtreme } = useTideFormats(port);
  const notes = useHeightNotes(port);
  return (
    <Card style={styles.card}>
      <LeftToRight style={styles.grid}>
        {extremes.map(extreme => (
          <Touchable
            key={extreme.kind + extreme.timeMs}
            aria-label={describeExtreme(extreme)}
            onPress={() => onSelect(extreme.timeMs)}
            style={styles.cell}
          >
            <AppText
              variant="caption"
              color={extreme.kind === 'high' ? 'primary' : 'muted'}
              isCompact
            >
              {t(`kind.${extreme.kind}`)}
            </AppText>
            <AppText variant="heading" isCompact>
              {formatTime(extreme.timeMs)}
            </AppText>
            <AppText variant="caption" isCompact>
              {formatHeight(extreme.heightM)}
            </AppText>
          </Touchable>
        ))}
      </LeftToRight>
      <AppText variant="micro" color="muted" isCentered isCompact>
        {extremes.length === 0 ? t('noExtremes') : notes.join(' · ')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    rowGap: SPACING.md,
  },
  cell: { width: '25%', alignItems: 'center' },
});
