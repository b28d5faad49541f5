import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { NM_PER_DEGREE } from '../../../domain/geodesy/angles';
import { REGION_GEOMETRIES } from '../../../domain/weather/weatherRegions';
import { useUnits } from '../../../hooks/useUnits';
import { useTranslation } from '../../../i18n/useTranslation';
import { TONE_COLORS } from '../../../styles/colors';
import { layout } from '../../../styles/layout';

/** Says how coarse the grid of a forecast is. For a point forecast it shows nothing. */
export function GridSpacingLabel({ spacingDeg }: { spacingDeg: number | null }) {
  const { t } = useTranslation('feeds');
  const { formatText } = useUnits('distance');
  if (spacingDeg === null) return null;
  const isWorldGrid = spacingDeg >= REGION_GEOMETRIES.world.dLat;
  const color = isWorldGrid ? TONE_COLORS.warning.foreground : 'muted';
  const distance = formatText(spacingDeg * NM_PER_DEGREE, 0);
  return (
    <View style={layout.tightRow}>
      <Icon name="grid" size={16} color={color} />
      <AppText variant="caption" color={color} style={layout.shrink}>
        {t(isWorldGrid ? 'worldGrid' : 'regionalGrid', { distance })}
      </AppText>
    </View>
  );
}
