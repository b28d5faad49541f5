import { StyleSheet } from 'react-native';
import { DRAWING_WIDTH, type Drawing } from '../../domain/drawings/drawing';
import { useLanguage } from '../../i18n/useLanguage';
import { DRAWING_COLORS } from '../../styles/drawingColors';
import { RADIUS } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { Diagram } from './Diagram';
import { DrawingShapeView } from './DrawingShapeView';

/** Renders a record of content/drawings. */
export function DrawingView({ drawing }: { drawing: Drawing }) {
  const palette = DRAWING_COLORS[useTheme().name];
  const { getText } = useLanguage();
  return (
    <Diagram
      width={DRAWING_WIDTH}
      height={drawing.height}
      description={getText(drawing, 'description')}
      labels={drawing.labels.map(label => ({
        ...label,
        text: getText(label, 'text'),
        color: palette[label.color ?? 'ink'],
      }))}
      style={[styles.drawing, { backgroundColor: palette.water }]}
    >
      {drawing.shapes.map((shape, index) => (
        <DrawingShapeView key={index} shape={shape} palette={palette} />
      ))}
    </Diagram>
  );
}

const styles = StyleSheet.create({
  drawing: { borderRadius: RADIUS.md },
});
