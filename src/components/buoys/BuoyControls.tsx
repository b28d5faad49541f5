import { View } from 'react-native';
import { BUOYAGE_SYSTEMS, type BuoyageSystem } from '../../domain/buoys/buoy';
import { useTranslation } from '../../i18n/useTranslation';
import { layout } from '../../styles/layout';
import { Segments } from '../common/Segments';

/** The regions' names are longer than "Day" and "Night". */
const SYSTEM_FLEX = 1.3;
const BUOY_VIEWS = ['day', 'night'] as const;
export type BuoyView = (typeof BUOY_VIEWS)[number];

interface BuoyControlsProps {
  system: BuoyageSystem;
  view: BuoyView;
  onChangeSystem(system: BuoyageSystem): void;
  onChangeView(view: BuoyView): void;
}

export function BuoyControls({ system, view, onChangeSystem, onChangeView }: BuoyControlsProps) {
  const { t } = useTranslation('buoys');
  return (
    <View style={layout.row}>
      <View style={{ flex: SYSTEM_FLEX }}>
        <Segments
          label={t('system')}
          options={BUOYAGE_SYSTEMS.map(value => ({
            value,
            label: t('systemName', { system: value }),
          }))}
          value={system}
          onChange={onChangeSystem}
        />
      </View>
      <View style={layout.fill}>
        <Segments
          label={t('view')}
          options={BUOY_VIEWS.map(value => ({ value, label: t(`view.${value}`) }))}
          value={view}
          onChange={onChangeView}
        />
      </View>
    </View>
  );
}
