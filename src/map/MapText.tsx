import { AppText, type AppTextProps } from '../components/common/AppText';
import type { MapPalette } from '../styles/mapColors';

const HALO_RADIUS = 3;

interface MapTextProps extends Pick<AppTextProps, 'weight' | 'children'> {
  palette: MapPalette;
}

/** Small text that lies directly on the map. */
export function MapText({ palette, ...textProps }: MapTextProps) {
  const style = {
    color: palette.label,
    textShadowColor: palette.halo,
    textShadowRadius: HALO_RADIUS,
  };
  return <AppText variant="micro" isCompact style={style} {...textProps} />;
}
