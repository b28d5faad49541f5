import { Circle, G, Path } from 'react-native-svg';
import { TRAINER_COLORS } from '../../../styles/trainerColors';
import { NAVIGATION_LIGHT_COLORS } from '../../../styles/vesselColors';
import { TrainerPicture } from './TrainerPicture';

const COLORS = TRAINER_COLORS.lights;

const LAMPS = [
  { x: 87, y: 14, color: 'green' },
  { x: 87, y: 30, color: 'white' },
  { x: 69, y: 51, color: 'green' },
  { x: 105, y: 51, color: 'red' },
] as const;

/** A trawler of less than 50 m, making way, seen from ahead. */
export function LightsDrillPicture() {
  return (
    <TrainerPicture background={COLORS.background}>
      <Path d="M87 8V50M87 18L62 58M87 18L112 58" stroke={COLORS.rigging} />
      <Path d="M71 58V45h32v13h11l-8 19H68l-8 -19z" fill={COLORS.hull} stroke={COLORS.rigging} />
      {LAMPS.map(({ x, y, color }, index) => (
        <G key={index} fill={NAVIGATION_LIGHT_COLORS[color]}>
          <Circle cx={x} cy={y} r={8} fillOpacity={0.18} />
          <Circle cx={x} cy={y} r={3.2} />
          <Path
            d={`M${x - 5} 80h10v1h-10zM${x - 3} 84h8v1h-8zM${x - 6} 88h9v1h-9z`}
            fillOpacity={0.4}
          />
        </G>
      ))}
    </TrainerPicture>
  );
}
