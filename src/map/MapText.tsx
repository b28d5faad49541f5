import { AppText, type AppTextProps } from '../components/common/AppText';
import type { MapPalette } from '../styles/mapColors';

interface MapTextProps extends Pick<AppTextProps, 'weight' | 'children'> {
  palette: MapPalette;
}

/** Small text in the colour of the map's labels. */
export function MapText({ palette, ...textProps }: MapTextProps) {
  return <AppText variant="micro" isCompact style={{ color: palette.label }} {...textProps} />;
}
