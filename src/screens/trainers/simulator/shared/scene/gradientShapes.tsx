import { Defs, Ellipse, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useSvgId } from '../../../../../components/diagrams/useSvgId';

interface GradientBandProps {
  y?: number;
  width: number;
  height: number;
  /** Evenly spaced, from top to bottom. */
  stops: readonly { color: string; opacity?: number }[];
}

export function GradientBand({ stops, ...box }: GradientBandProps) {
  const id = useSvgId();
  return (
    <>
      <Defs>
        <LinearGradient id={id} x2={0} y2={1}>
          {stops.map(({ color, opacity = 1 }, index) => (
            <Stop
              key={index}
              offset={index / (stops.length - 1)}
              stopColor={color}
              stopOpacity={opacity}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect {...box} fill={`url(#${id})`} />
    </>
  );
}

interface SoftEllipsesProps {
  color: string;
  opacity: number;
  ellipses: readonly { cx: number; cy: number; rx: number; ry: number }[];
}

/** Ellipses that fade towards their edges. */
export function SoftEllipses({ color, opacity, ellipses }: SoftEllipsesProps) {
  const id = useSvgId();
  return (
    <>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.5} stopColor={color} stopOpacity={opacity * 0.35} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {ellipses.map((ellipse, index) => (
        <Ellipse key={index} {...ellipse} fill={`url(#${id})`} />
      ))}
    </>
  );
}
