import Svg, { Path, Rect } from 'react-native-svg';
import { BRAND_COLORS } from '../../styles/colors';
import { LOGO_SHAPES, LOGO_SIZE } from './logoShapes';

export function AppLogo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
      <Rect width={LOGO_SIZE} height={LOGO_SIZE} rx={23} fill={BRAND_COLORS.navy} />
      {LOGO_SHAPES.map(shape => (
        <Path key={shape.d} {...shape} />
      ))}
    </Svg>
  );
}
