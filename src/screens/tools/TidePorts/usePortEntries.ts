import { portCatalog } from '../../../catalog/ports';
import { findNearestPorts } from '../../../domain/tides/findNearestPorts';
import { groupPortsByRegion } from '../../../domain/tides/groupPortsByRegion';
import type { Port } from '../../../domain/tides/port';
import { useAppSelector } from '../../../hooks/useStore';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { useCoarseChosenPosition } from '../shared/useCoarsePosition';

const NEAREST_PORT_COUNT = 3;

export interface PortEntry {
  key: string;
  /** Absent from the entry that heads the nearest ports. */
  port?: Port;
  distanceNm?: number;
  /** Set on the first entry of a section. */
  heading?: string;
}

function createSection(keyPrefix: string, heading: string, ports: readonly Port[]): PortEntry[] {
  return ports.map((port, index) => ({
    key: `${keyPrefix}/${port.id}`,
    port,
    heading: index === 0 ? heading : undefined,
  }));
}

/** Lists `ports` by region. With `hasShortcuts`, the favourite and the nearest ports come first. */
export function usePortEntries(ports: readonly Port[], hasShortcuts: boolean): PortEntry[] {
  const { t } = useTranslation(['tides', 'ports']);
  const { language } = useLanguage();
  const favouriteIds = useAppSelector(state => state.favouritePorts);
  const position = useCoarseChosenPosition();
  const regionEntries = groupPortsByRegion(ports, language).flatMap(
    ({ region, ports: regionPorts }) =>
      createSection(region, t(`ports:region.${region}`), regionPorts),
  );
  if (!hasShortcuts) return regionEntries;

  const favouritePorts = favouriteIds.flatMap(id => portCatalog.findById(id) ?? []);
  const nearestPorts = position
    ? findNearestPorts(portCatalog.listAll(), position, NEAREST_PORT_COUNT)
    : [];
  return [
    ...createSection('favourite', t('favourites'), favouritePorts),
    { key: 'nearest' },
    ...nearestPorts.map(entry => ({ key: `nearest/${entry.port.id}`, ...entry })),
    ...regionEntries,
  ];
}
