import { Circle, G, Path, Rect } from 'react-native-svg';
import { buildRingSectorPath } from '../../../../components/diagrams/polarGeometry';
import { createRange } from '../../../../domain/arrays';
import type { CoverArtProps } from './coverArt';

const ORIGIN = { x: 0, y: 0 };

export function HelmArt({ palette }: CoverArtProps) {
  return (
    <>
      <Path d="M0 160Q19 150 38 160T76 160T114 160T152 160V200H0Z" fill={palette.shade} />
      <G transform="translate(79 129)" strokeLinecap="round">
        {createRange(8).map(index => (
          <G key={index} transform={`rotate(${index * 45})`}>
            <Path d="M0 0V-42" stroke={palette.paper} strokeWidth={3} />
            <Path d="M0 -44V-51" stroke={palette.accent} strokeWidth={6} />
          </G>
        ))}
        <Circle r={34} fill="none" stroke={palette.paper} strokeWidth={8} />
        <Circle r={34} fill="none" stroke={palette.ground} strokeWidth={1} />
        <Circle r={10} fill={palette.accent} />
        <Circle r={3.5} fill={palette.shade} />
      </G>
    </>
  );
}

export function CompassRoseArt({ palette }: CoverArtProps) {
  return (
    <>
      <Path d="M0 150C26 146 22 176 52 176S84 196 104 200H0Z" fill={palette.shade} />
      <Path d="M150 72C128 78 136 98 126 106S138 130 150 134Z" fill={palette.shade} />
      <Path
        d="M0 90H150M0 130H150M0 170H150M39 70V200M79 70V200M119 70V200"
        stroke={palette.line}
        strokeWidth={0.5}
        opacity={0.5}
      />
      <G transform="translate(79 130)">
        <Circle r={44} fill="none" stroke={palette.line} />
        <Circle
          r={41}
          fill="none"
          stroke={palette.line}
          strokeWidth={5}
          strokeDasharray="0.8 6.35"
        />
        {[45, 135, 225, 315].map(angleDeg => (
          <Path
            key={angleDeg}
            d="M0 -33L7 0H-7Z"
            fill={palette.line}
            transform={`rotate(${angleDeg})`}
          />
        ))}
        {[0, 90, 180, 270].map(angleDeg => (
          <G key={angleDeg} transform={`rotate(${angleDeg})`}>
            <Path d="M0 -54L9 -9L0 0Z" fill={palette.paper} />
            <Path d="M0 -54L-9 -9L0 0Z" fill={palette.accent} />
          </G>
        ))}
        <Circle r={3} fill={palette.shade} />
      </G>
    </>
  );
}

export function SextantArt({ palette }: CoverArtProps) {
  return (
    <>
      <Rect y={168} width={150} height={32} fill={palette.shade} />
      <Path
        d="M22 118h0M48 72h0M106 76h0M136 112h0M126 142h0M20 150h0M140 64h0"
        stroke={palette.line}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Path d="M28 76l2 7 7 2-7 2-2 7-2-7-7-2 7-2Z" fill={palette.paper} />
      <Path d="M124 74a11 11 0 1 0 12 15a10 10 0 0 1-12-15Z" fill={palette.paper} />
      <Path d="M39 86L79 92L54 122" fill="none" stroke={palette.line} strokeDasharray="2 3" />
      <G transform="translate(79 92)" strokeLinejoin="round" strokeLinecap="round">
        <Path d="M-40 70L0 0L40 70" fill="none" stroke={palette.accent} strokeWidth={4} />
        <Circle cy={56} r={15} fill="none" stroke={palette.accent} strokeWidth={2} />
        <Path d={buildRingSectorPath(ORIGIN, 74, 86, 143, 217)} fill={palette.accent} />
        {createRange(13).map(index => (
          <Path
            key={index}
            d={index % 3 === 0 ? 'M0 78V85' : 'M0 82V85'}
            stroke={palette.shade}
            transform={`rotate(${index * 5.5 - 33})`}
          />
        ))}
        <Path d="M0 0L17 89" stroke={palette.paper} strokeWidth={5} />
        <Path d="M8 24L44 27V33L8 36Z" fill={palette.line} />
        <Rect x={-29} y={22} width={6} height={16} rx={1.5} fill={palette.paper} />
        <Circle r={7} fill={palette.paper} />
        <Circle r={2.5} fill={palette.shade} />
      </G>
    </>
  );
}

export function RadarArt({ palette }: CoverArtProps) {
  return (
    <G transform="translate(79 130)">
      <Circle r={55} fill={palette.shade} stroke={palette.line} strokeWidth={2} />
      <G fill="none" stroke={palette.line} strokeWidth={0.7}>
        <Circle r={37} />
        <Circle r={19} />
        <Path d="M-55 0H55M0 -55V55" />
      </G>
      {[0, 20, 36, 48].map(startDeg => (
        <Path
          key={startDeg}
          d={buildRingSectorPath(ORIGIN, 0, 54, startDeg, 58)}
          fill={palette.accent}
          opacity={0.16}
        />
      ))}
      <Path d="M0 0L46 -29" stroke={palette.accent} strokeWidth={1.6} />
      <Path
        d="M-53 10q9-3 11 6t11 8t6 11t9 16A54 54 0 0 1-53 10Z"
        fill={palette.accent}
        opacity={0.6}
      />
      <Path
        d="M19 -35l3 2M31 20l-2 3M-26 -22l2-2"
        stroke={palette.paper}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
      <Circle r={2.5} fill={palette.paper} />
    </G>
  );
}
