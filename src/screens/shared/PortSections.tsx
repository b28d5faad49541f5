import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/common/ListGroup';
import { NoMatches } from '../../components/common/NoMatches';
import { Section } from '../../components/common/Section';
import { groupItems } from '../../domain/arrays';
import type { Port } from '../../domain/tides/port';
import { PortRow } from './PortRow';

interface PortSectionsProps {
  ports: readonly Port[];
  isTideSourceShown?: boolean;
  onSelect(port: Port): void;
}

/** Lists `ports` under their regions. */
export function PortSections({ ports, ...rowProps }: PortSectionsProps) {
  const { t } = useTranslation('ports');
  if (ports.length === 0) return <NoMatches />;
  return [...groupItems(ports, port => port.region)].map(([region, regionPorts]) => (
    <Section key={region} title={t(`region.${region}`)}>
      <ListGroup>
        {regionPorts.map(port => (
          <PortRow key={port.id} port={port} {...rowProps} />
        ))}
      </ListGroup>
    </Section>
  ));
}
