import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { NoMatches } from '../../components/common/NoMatches';
import { Section } from '../../components/common/Section';
import { groupPortsByRegion } from '../../domain/tides/groupPortsByRegion';
import type { Port } from '../../domain/tides/port';
import { useLanguage } from '../../i18n/useLanguage';
import { useTranslation } from '../../i18n/useTranslation';

interface PortSectionsProps {
  ports: readonly Port[];
  onSelect(port: Port): void;
}

/** Lists `ports` under their regions. */
export function PortSections({ ports, onSelect }: PortSectionsProps) {
  const { t } = useTranslation('ports');
  const { language, getText } = useLanguage();
  if (ports.length === 0) return <NoMatches />;
  return groupPortsByRegion(ports, language).map(({ region, ports: regionPorts }) => (
    <Section key={region} title={t(`region.${region}`)}>
      <ListGroup>
        {regionPorts.map(port => (
          <ListRow
            key={port.id}
            title={getText(port, 'name')}
            subtitle={getText(port, 'country')}
            onPress={() => onSelect(port)}
          />
        ))}
      </ListGroup>
    </Section>
  ));
}
