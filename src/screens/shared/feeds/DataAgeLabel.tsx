import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { SAME_AREA_NM } from '../../../domain/weather/sampleForecast';
import { useNowMs } from '../../../hooks/useNowMs';
import { useUnits } from '../../../hooks/useUnits';
import { formatTimeSpan } from '../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import type { Provenance } from '../../../store/feeds/feedResult';
import { TONE_COLORS, type ColorName } from '../../../styles/colors';
import { layout } from '../../../styles/layout';

const UPDATE_INTERVAL_MS = 20 * SECOND_MS;

interface DataAgeLabelProps {
  data: Pick<Provenance, 'fetchedAtMs' | 'isCached'>;
  /** From the user's position to the data's. It is shown if the data is for another area. */
  distanceNm?: number;
  /** For a background other than the theme's surfaces. */
  color?: ColorName;
}

/** Says how old a feed's data is, and whether it comes from the device's cache. */
export function DataAgeLabel({ data, distanceNm = 0, color }: DataAgeLabelProps) {
  const { t } = useTranslation('feeds');
  const { language } = useLanguage();
  const ageMs = useNowMs(UPDATE_INTERVAL_MS) - data.fetchedAtMs;
  const span = formatTimeSpan(ageMs, language, { maxUnitCount: 1, grammaticalCase: 'genitive' });
  const age = ageMs < MINUTE_MS ? t('justNow') : t('ago', { span });
  const distance = useUnits('distance').formatText(distanceNm, 0);
  const label = t(data.isCached ? 'cached' : 'updated', { age });
  const textColor = color ?? (data.isCached ? TONE_COLORS.warning.foreground : 'muted');
  return (
    <View style={layout.tightRow}>
      <Icon
        name={data.isCached ? 'cloud-off-outline' : 'clock-outline'}
        size={16}
        color={textColor}
      />
      <AppText variant="caption" color={textColor} style={layout.shrink}>
        {distanceNm > SAME_AREA_NM ? t('elsewhere', { label, distance }) : label}
      </AppText>
    </View>
  );
}
