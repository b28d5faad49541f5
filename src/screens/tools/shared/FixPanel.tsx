import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { FigureRow } from '../../../components/common/FigureRow';
import type { Figure } from '../../../components/common/LargeFigure';
import { ListGroup } from '../../../components/common/ListGroup';
import { formatPosition } from '../../../domain/geodesy/formatPosition';
import type { Fix } from '../../../domain/location/fix';
import { SPACING } from '../../../styles/metrics';
import { useAccuracyFigure } from './useAccuracyFigure';

interface FixPanelProps {
  fix: Fix | null;
  /** Shown before the accuracy. */
  figures: Figure[];
}

export function FixPanel({ fix, figures }: FixPanelProps) {
  const accuracyFigure = useAccuracyFigure(fix);
  return (
    <ListGroup>
      <FigureRow figures={[...figures, accuracyFigure]} />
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
