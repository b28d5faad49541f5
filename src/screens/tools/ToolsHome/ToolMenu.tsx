import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/common/Badge';
import { Grid } from '../../../components/common/Grid';
import { IconTile } from '../../../components/common/IconTile';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { groupItems } from '../../../domain/arrays';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

const TOOLS = [
  { section: 'watch', routeName: 'Radar', icon: 'radar' },
  { section: 'watch', routeName: 'AnchorWatch', icon: 'anchor' },
  { section: 'watch', routeName: 'SatelliteScan', icon: 'satellite-variant' },
  { section: 'passage', routeName: 'PassageList', icon: 'map-marker-path' },
  { section: 'passage', routeName: 'TidePorts', icon: 'waves' },
  { section: 'passage', routeName: 'SunAndMoon', icon: 'weather-sunset' },
  { section: 'passage', routeName: 'WindMap', icon: 'weather-windy' },
  { section: 'passage', routeName: 'SeaState', icon: 'windsock' },
  { section: 'passage', routeName: 'VhfDirectory', icon: 'radio-handheld' },
] as const;

const REFERENCE_TOOLS = [
  { routeName: 'MorseTrainer', icon: 'dots-horizontal' },
  { routeName: 'Converter', icon: 'swap-horizontal' },
] as const;

/** Memoized, because the screen renders on each fix. */
export const ToolMenu = memo(function ToolMenu() {
  const { t } = useTranslation('tools');
  const toolsBySection = groupItems(TOOLS, tool => tool.section);
  const navigation = useAppNavigation();
  return (
    <>
      {[...toolsBySection].map(([section, tools]) => (
        <Section key={section} title={t(`section.${section}`)}>
          <Grid columnCount={3}>
            {tools.map(({ routeName, icon }) => (
              <IconTile
                key={routeName}
                icon={icon}
                title={t(`tool.${routeName}`)}
                onPress={() => navigation.navigate(routeName)}
              />
            ))}
          </Grid>
        </Section>
      ))}
      <Section title={t('section.reference')}>
        <ListGroup>
          {REFERENCE_TOOLS.map(({ routeName, icon }) => (
            <ListRow
              key={routeName}
              leading={<Badge icon={icon} />}
              title={t(`tool.${routeName}`)}
              subtitle={t(`summary.${routeName}`)}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
});
