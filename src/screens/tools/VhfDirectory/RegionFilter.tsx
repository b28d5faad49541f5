import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Pill } from '../../../components/common/Pill';
import type { StationFilter } from '../../../domain/vhf/searchStations';
import { VHF_REGIONS } from '../../../domain/vhf/vhfEntry';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';

const LISTED_FILTERS: StationFilter[] = ['all', ...VHF_REGIONS];

interface RegionFilterProps {
  filter: StationFilter;
  hasOwnFilter: boolean;
  onChange(filter: StationFilter): void;
}

export function RegionFilter({ filter, hasOwnFilter, onChange }: RegionFilterProps) {
  const { t } = useTranslation('vhf');
  const options = hasOwnFilter ? LISTED_FILTERS.concat('own') : LISTED_FILTERS;
  return (
    <View style={layout.column}>
      <View style={layout.wrappedRow}>
        {options.map(option => (
          <Pill
            key={option}
            label={t(`region.${option}`)}
            isSelected={option === filter}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
      <AppText variant="caption" color="muted">
        {t('caution')}
      </AppText>
    </View>
  );
}
