import Svg, { Path, Rect } from 'react-native-svg';
import { BRAND_COLORS } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import { LOGO_SHAPES, LOGO_SIZE } from './logoShapes';

const NIGHT_OPACITY = 0.45;

export function AppLogo({ size }: { size: number }) {
  const opacity = useTheme().name === 'night' ? NIGHT_OPACITY : 1;
  return (
    <Svg style={{ opacity }} width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
      <Rect width={LOGO_SIZE} height={LOGO_SIZE} rx={23} fill={BRAND_COLORS.navy} />
      {LOGO_SHAPES.map(shape => (
        <Path key={shape.d} {...shape} />
      ))}
    </Svg>
  );
}
