import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../styles/theme';

const PIVOT = { x: 104, y: 72 };
const RAISED_ANGLE_DEG = -6;

/** A straight key from the side. Its lamp is lit while the lever is down. */
export function KeyPicture({ isPressed }: { isPressed: boolean }) {
  const { slate, onSlate, onSlateMuted, accent } = useTheme().colors;
  return (
    <Svg width={240} height={124} pointerEvents="none">
      <Circle cx={34} cy={76} r={32} fill={onSlate} fillOpacity={isPressed ? 0.2 : 0} />
      <Circle
        cx={34}
        cy={76}
        r={15}
        fill={onSlate}
        fillOpacity={isPressed ? 1 : 0.1}
        stroke={onSlateMuted}
        strokeWidth={2}
      />
      <Path
        d="M26 90h16v14h-16ZM90 104l7 -34h14l7 34ZM158 104v-8h5v-7h8v7h5v8Z"
        fill={onSlateMuted}
      />
      <Path
        d="M136 104l6 -4l-12 -4l12 -4l-12 -4l12 -4l-12 -4l6 -4v-4"
        fill="none"
        stroke={onSlateMuted}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Rect x={8} y={104} width={224} height={14} rx={5} fill={onSlateMuted} fillOpacity={0.45} />
      <G transform={`rotate(${isPressed ? 0 : RAISED_ANGLE_DEG} ${PIVOT.x} ${PIVOT.y})`}>
        <Path
          d="M70 67h140a5 5 0 0 1 0 10h-39v12h-8v-12h-93a5 5 0 0 1 0 -10ZM74 68v-8h-4v-5h14v5h-4v8ZM198 68v-12h8v12Z"
          fill={onSlate}
        />
        <Path
          d="M178 58v-4h17v-6q-13 -2 -13 -10q0 -12 20 -12t20 12q0 8 -13 10v6h17v4Z"
          fill={accent}
        />
      </G>
      <Circle cx={PIVOT.x} cy={PIVOT.y} r={7} fill={slate} stroke={onSlate} strokeWidth={4} />
    </Svg>
  );
}
