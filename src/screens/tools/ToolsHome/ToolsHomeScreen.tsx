import { useTranslation } from 'react-i18next';
import { Grid } from '../../../components/common/Grid';
import { IconTile } from '../../../components/common/IconTile';
import { Screen } from '../../../components/common/Screen';
import { useMenuEntries } from '../../shared/useMenuEntries';

const TOOLS = [
  { routeName: 'Radar', icon: 'radar' },
  { routeName: 'AnchorWatch', icon: 'anchor' },
  { routeName: 'SatelliteScan', icon: 'satellite-variant' },
  { routeName: 'PassageList', icon: 'map-marker-path' },
  { routeName: 'TidePorts', icon: 'waves' },
  { routeName: 'SunAndMoon', icon: 'weather-sunset' },
  { routeName: 'WindMap', icon: 'weather-windy' },
  { routeName: 'SeaState', icon: 'windsock' },
  { routeName: 'VhfDirectory', icon: 'radio-handheld' },
  { routeName: 'MorseTrainer', icon: 'dots-horizontal' },
  { routeName: 'Converter', icon: 'swap-horizontal' },
] as const;

export function ToolsHomeScreen() {
  const { t } = useTranslation(['tools', 'shell']);
  return (
    <Screen isTabHome title={t('shell:tab.ToolsTab')}>
      <Grid columnCount={3}>
        {useMenuEntries(TOOLS).map(({ routeName, icon, open }) => (
          <IconTile key={routeName} icon={icon} title={t(`tool.${routeName}`)} onPress={open} />
        ))}
      </Grid>
    </Screen>
  );
}
