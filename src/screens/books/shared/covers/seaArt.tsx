import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { VesselPlan } from '../../../../components/diagrams/VesselPlan';
import type { CoverArtProps } from './coverArt';

export function TurningCircleArt({ palette }: CoverArtProps) {
  return (
    <>
      <Circle cx={80} cy={130} r={42} fill="none" stroke={palette.shade} strokeWidth={24} />
      <Path d="M38 200V130" stroke={palette.shade} strokeWidth={24} />
      <Path
        d="M38 200V130A42 42 0 1 1 66 169.6"
        fill="none"
        stroke={palette.accent}
        strokeWidth={1.4}
        strokeDasharray="4 4"
      />
      <Path d="M59 166l11-1-4 10Z" fill={palette.accent} />
      <VesselPlan x={38} y={166} headingDeg={0} color={palette.line} length={36} />
      <VesselPlan x={51} y={100} headingDeg={50} color={palette.line} length={36} />
      <VesselPlan x={118} y={114} headingDeg={164} color={palette.paper} length={56} />
      <Circle cx={120.5} cy={123} r={2.6} fill={palette.ground} />
    </>
  );
}

export function LoadLineArt({ palette }: CoverArtProps) {
  return (
    <>
      <Path d="M0 168Q19 158 38 168T76 168T114 168T152 168V200H0Z" fill={palette.shade} />
      <Path d="M0 183Q19 173 38 183T76 183T114 183T152 183" fill="none" stroke={palette.line} />
      <G fill="none" stroke={palette.paper} strokeWidth={5}>
        <Circle cx={54} cy={122} r={22} />
        <Path d="M21 122H87M32 82H76" />
      </G>
      <Path
        d="M98 92H117V137H137M98 105H117M117 109H137M117 122H137"
        fill="none"
        stroke={palette.accent}
        strokeWidth={4.5}
      />
    </>
  );
}

export function DepressionArt({ palette }: CoverArtProps) {
  return (
    <>
      <G fill="none" stroke={palette.line} transform="rotate(-18 82 112)">
        <Ellipse cx={86} cy={108} rx={14} ry={9} />
        <Ellipse cx={84} cy={111} rx={34} ry={22} opacity={0.75} />
        <Ellipse cx={82} cy={114} rx={56} ry={37} opacity={0.5} />
      </G>
      <Circle cx={84.5} cy={107} r={4} fill={palette.accent} />
      <Path
        d="M0 176C30 174 36 130 72 130C88 130 98 140 98 150C88 142 74 148 76 162C78 180 120 182 150 160V200H0Z"
        fill={palette.paper}
      />
      <Path
        d="M0 182C34 180 42 140 72 137C62 148 62 166 74 177S124 186 150 168V200H0Z"
        fill={palette.shade}
      />
      <Path
        d="M104 148h0M109 156h0M101 159h0"
        stroke={palette.paper}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </>
  );
}

export function FogChannelArt({ palette }: CoverArtProps) {
  return (
    <>
      <Path d="M0 84C34 88 22 116 36 132S24 176 40 200H0Z" fill={palette.shade} />
      <Path d="M150 72C134 84 136 96 116 106C132 122 126 160 150 178Z" fill={palette.shade} />
      <Path
        d="M16 80H58M96 88H138M22 112H62M100 140H142M14 156H50M104 184H136"
        stroke={palette.line}
        strokeWidth={7}
        strokeLinecap="round"
        opacity={0.28}
      />
      <G fill="none" stroke={palette.line} strokeLinecap="round">
        <Path d="M76 72V134" strokeDasharray="3 5" />
        <Path d="M56 134a34 34 0 0 1 40 0M46 120a51 51 0 0 1 60 0M36 106a68 68 0 0 1 80 0" />
      </G>
      <Path d="M116 72V196M88 164H116" stroke={palette.accent} strokeWidth={1.6} />
      <Circle cx={116} cy={106} r={4.5} fill={palette.accent} />
      <VesselPlan x={76} y={164} headingDeg={0} color={palette.paper} length={50} />
    </>
  );
}
