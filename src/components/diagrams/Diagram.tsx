import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import { layout } from '../../styles/layout';
import { TEXT_VARIANTS, type FontWeight } from '../../styles/typography';
import { AppText } from '../common/AppText';
import { LeftToRight } from '../common/LeftToRight';
import { useMeasuredWidth } from '../common/useMeasuredWidth';

const DEFAULT_LABEL_WIDTH = 110;
const LABEL_BOX_HEIGHT = 120;
const LABEL_LINE_SPACING = 1.4;

/** Text centred on `x` and `y`. All sizes are in canvas units. */
export interface DiagramLabel {
  x: number;
  y: number;
  text: string;
  color: string;
  /** The width at which the text wraps. */
  width?: number;
  fontSize?: number;
  weight?: FontWeight;
}

interface DiagramProps {
  /** The size of the canvas. It is scaled to the width of the parent. */
  width: number;
  height: number;
  /** For screen readers. Without one, the diagram is decorative. */
  description?: string;
  labels?: readonly DiagramLabel[];
  style?: StyleProp<ViewStyle>;
  /** SVG elements. */
  children: ReactNode;
}

function Label({ label, scale }: { label: DiagramLabel; scale: number }) {
  const { x, y, text, color, weight = 'semibold' } = label;
  const width = label.width ?? DEFAULT_LABEL_WIDTH;
  const fontSize = (label.fontSize ?? TEXT_VARIANTS.micro.fontSize) * scale;
  const box = {
    left: (x - width / 2) * scale,
    top: (y - LABEL_BOX_HEIGHT / 2) * scale,
    width: width * scale,
    height: LABEL_BOX_HEIGHT * scale,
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
}

/**
 * An SVG canvas that is never mirrored. Labels are native text above it, because react-native-svg
 * reverses and unjoins Arabic on phones.
 */
export function Diagram({ width, height, description, labels, style, children }: DiagramProps) {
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
      {measuredWidth > 0 &&
        labels?.map((label, index) => (
          <Label key={index} label={label} scale={measuredWidth / width} />
        ))}
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  diagram: { width: '100%', overflow: 'hidden' },
  label: { position: 'absolute', pointerEvents: 'none' },
});
