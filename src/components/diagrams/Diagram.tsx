import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { LeftToRight } from '../common/LeftToRight';
import { useMeasuredWidth } from '../common/useMeasuredWidth';
import { useTextScale } from '../common/useTextScale';
import {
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
  /** For screen readers. Without one, the diagram is decorative. */
  description?: string;
  labels?: readonly DiagramLabel[];
  /** For lettering that is part of the picture, or that the page repeats. */
  isTextSizeFixed?: boolean;
  style?: StyleProp<ViewStyle>;
  /** SVG elements. */
  children: ReactNode;
}

const Label = memo(function Label(label: SizedLabel & { scale: number }) {
  const { x, y, scale, text, color, width, weight = 'semibold', rotationDeg } = label;
  const fontSize = label.fontSize * scale;
  const box = {
    left: (x - width / 2) * scale,
    top: (y - LABEL_BOX_HEIGHT / 2) * scale,
    width: width * scale,
    height: LABEL_BOX_HEIGHT * scale,
    ...(rotationDeg ? { transform: [{ rotate: `${rotationDeg}deg` }] } : {}),
  };
  return (
    <View style={[layout.centered, styles.label, box]}>
      <AppText
        allowFontScaling={false}
        weight={weight}
        isCentered
        style={{ color, fontSize, lineHeight: fontSize * LABEL_LINE_SPACING }}
      >
        {text}
      </AppText>
    </View>
  );
});

interface LabelsProps extends Required<
  Pick<DiagramProps, 'width' | 'height' | 'labels' | 'isTextSizeFixed'>
> {
  scale: number;
}

function Labels({ labels, scale, isTextSizeFixed, ...canvas }: LabelsProps) {
  const textScale = useTextScale();
  return layOutLabels(labels, canvas, isTextSizeFixed ? 1 : textScale).map((label, index) => (
    <Label key={index} {...label} scale={scale} />
  ));
}

/**
 * An SVG canvas that is never mirrored. Labels are native text above it, because react-native-svg
 * reverses and unjoins Arabic on phones.
 */
export function Diagram({
  width,
  height,
  description,
  labels,
  isTextSizeFixed = false,
  style,
  children,
}: DiagramProps) {
  const { width: measuredWidth, onLayout } = useMeasuredWidth();
  const isDecorative = description === undefined;
  return (
    <LeftToRight
      role="img"
      accessible={!isDecorative}
      aria-hidden={isDecorative}
      aria-label={description}
      onLayout={labels && onLayout}
      style={[styles.diagram, { aspectRatio: width / height }, style]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${height}`}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Svg>
      {measuredWidth > 0 && labels && (
        <Labels
          labels={labels}
          width={width}
          height={height}
          scale={measuredWidth / width}
          isTextSizeFixed={isTextSizeFixed}
        />
      )}
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  diagram: { width: '100%', overflow: 'hidden' },
  label: { position: 'absolute', pointerEvents: 'none' },
});
