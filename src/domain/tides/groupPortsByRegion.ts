import { groupItems } from '../arrays';
import { getLocalizedText, type Language } from '../language';
import type { Port } from './port';

/** Keeps the order of the regions, and sorts each one's ports by name, without the Arabic article. */
export function groupPortsByRegion(ports: readonly Port[], language: Language) {
  return [...groupItems(ports, port => port.region)].map(([region, regionPorts]) => ({
    region,
    ports: regionPorts
      .map(port => ({ port, key: getLocalizedText(port, 'name', language).replace(/^ال/, '') }))
      .sort((left, right) => (left.key < right.key ? -1 : 1))
      .map(({ port }) => port),
  }));
}
