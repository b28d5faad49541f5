import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { FigureRow } from '../../../components/common/FigureRow';
import type { Figure } from '../../../components/common/LargeFigure';
import { ListGroup } from '../../../components/common/ListGroup';
import { formatPosition } from '../../../domain/geodesy/formatPosition';
import type { Fix } from '../../../domain/location/fix';
import { UNKNOWN_VALUE } from '../../../domain/text/formatNumbers';
import { useLengthUnit } from '../../../hooks/useLengthUnit';
import { SPACING } from '../../../styles/metrics';

interface FixPanelProps {
  fix: Fix | null;
  /** Shown before the accuracy. */
  figures: Figure[];
}

export function FixPanel({ fix, figures }: FixPanelProps) {
  const { t } = useTranslation('satellites');
  const { formatAccuracyParts } = useLengthUnit();
  const parts = fix && formatAccuracyParts(fix.accuracyM);
  const accuracy = parts ? { ...parts, value: `±${parts.value}` } : { value: UNKNOWN_VALUE };
  return (
    <ListGroup>
      <FigureRow figures={[...figures, { label: t('accuracy'), ...accuracy }]} />
      {fix && (
        <AppText variant="label" color="muted" isCentered isCompact style={styles.position}>
          {formatPosition(fix, 3)}
        </AppText>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  position: { padding: SPACING.xs },
});
