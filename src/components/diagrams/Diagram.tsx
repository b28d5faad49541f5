import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { LeftToRight } from '../common/LeftToRight';
import { useMeasuredWidth } from '../common/useMeasuredWidth';
import { useTextScale } from '../common/useTextScale';
import {
  estimateLineCount,
  LABEL_LINE_SPACING,
  layOutLabels,
  type DiagramLabel,
  type SizedLabel,
} from './layOutLabels';

export type { DiagramLabel };

const LABEL_BOX_HEIGHT = 240;

interface DiagramProps {
  /** The size of the canvas. It is scaled to the width of the parent. */
  width: number;
  height: number;
  /** The width on screen, in points. Without it, labels wait for a layout and a second commit. */
  displayWidth?: number;
  /** For screen readers. Without one, the diagram is decorative. */
  description?: string;
  labels?: readonly DiagramLabel[];
  /** For lettering that is part of the picture, or that the page repeats. */
  isTextSizeFixed?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Returns a `ShapeCanvas` to draw below `children`. `scale` is in points for each unit. */
  renderCanvas?(scale: number): ReactNode;
  /** SVG elements. */
  children?: ReactNode;
}

const Label = memo(function Label(label: SizedLabel & { scale: number }) {
  const { x, y, scale, text, color, width, weight = 'semibold', rotationDeg } = label;
  const fontSize = label.fontSize * scale;
  const lineHeight = fontSize * LABEL_LINE_SPACING;
  const lineCount = text.split('\n').length;
  // The height of wrapped text is unknown, so only that text needs a view to centre it.
  const canWrap = estimateLineCount(label) > lineCount;
  const height = canWrap ? LABEL_BOX_HEIGHT * scale : lineCount * lineHeight;
  const box = {
    position: 'absolute',
    left: (x - width / 2) * scale,
    top: y * scale - height / 2,
    width: width * scale,
    ...(rotationDeg ? { transform: [{ rotate: `${rotationDeg}deg` }] } : {}),
  } as const;
  const textElement = (
    <AppText
      allowFontScaling={false}
      weight={weight}
      isCentered
      style={{ ...(!canWrap && box), color, fontSize, lineHeight }}
    >
      {text}
    </AppText>
  );
  if (!canWrap) return textElement;
  return <View style={[layout.centered, box, { height }]}>{textElement}</View>;
});

interface LabelsProps extends Required<
  Pick<DiagramProps, 'width' | 'height' | 'labels' | 'isTextSizeFixed'>
> {
  scale: number;
}

function Labels({ labels, scale, isTextSizeFixed, ...canvas }: LabelsProps) {
  const textScale = useTextScale();
  return (
    <View style={styles.labels}>
      {layOutLabels(labels, canvas, isTextSizeFixed ? 1 : textScale).map((label, index) => (
        <Label key={index} {...label} scale={scale} />
      ))}
    </View>
  );
}

/**
 * An SVG canvas that is never mirrored. Labels are native text above it, because react-native-svg
 * reverses and unjoins Arabic on phones.
 */
export function Diagram({
  width,
  height,
  displayWidth,
  description,
  labels,
  isTextSizeFixed = false,
  style,
  renderCanvas,
  children,
}: DiagramProps) {
  const { width: measuredWidth, onLayout } = useMeasuredWidth();
  const scale = (displayWidth ?? measuredWidth) / width;
  const isDecorative = description === undefined;
  return (
    <LeftToRight
      role="img"
      accessible={!isDecorative}
      aria-hidden={isDecorative}
      aria-label={description}
      onLayout={(labels || renderCanvas) && displayWidth === undefined ? onLayout : undefined}
      style={[
        styles.diagram,
        { width: displayWidth ?? '100%', aspectRatio: width / height },
        style,
      ]}
    >
      {scale > 0 && renderCanvas?.(scale)}
      {children && (
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${width} ${height}`}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </Svg>
      )}
      {scale > 0 && labels && (
        <Labels
          labels={labels}
          width={width}
          height={height}
          scale={scale}
          isTextSizeFixed={isTextSizeFixed}
        />
      )}
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  diagram: { overflow: 'hidden' },
  labels: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
