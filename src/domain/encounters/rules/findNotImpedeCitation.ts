import type { Ship } from '../ship';
import { isAlongAxis, isFollowingWaterway, isInWaterway, type Waterway } from '../waterway';

const SMALL_VESSEL_LENGTH_M = 20;

function isSmallOrSailing({ category, vessel }: Ship): boolean {
  return category === 'sailing' || vessel.hull.lengthM < SMALL_VESSEL_LENGTH_M;
}

function findChannelCitation(own: Ship, other: Ship, channel: Waterway): string | undefined {
  if (!isInWaterway(channel, other.positionNm)) return undefined;
  if (own.category === 'fishing') return 'Rule 9(c)';
  if (!other.isChannelBound) return undefined;
  if (isSmallOrSailing(own)) return 'Rule 9(b)';
  return isAlongAxis(channel, own.headingDeg) ? undefined : 'Rule 9(d)';
}

function findSchemeCitation(own: Ship, other: Ship, scheme: Waterway): string | undefined {
  if (!isFollowingWaterway(scheme, other)) return undefined;
  if (own.category === 'fishing') return 'Rule 10(i)';
  return isSmallOrSailing(own) && other.category !== 'sailing' ? 'Rule 10(j)' : undefined;
}

function findDraughtCitation(own: Ship, other: Ship): string | undefined {
  const isExempt = own.category === 'notUnderCommand' || own.category === 'restricted';
  return other.category === 'constrained' && !isExempt ? 'Rule 18(d)(i)' : undefined;
}

/** Returns the paragraph, if any, that requires `own` not to impede `other`. */
export function findNotImpedeCitation(
  own: Ship,
  other: Ship,
  waterway: Waterway | undefined,
): string | undefined {
  const findCitation = waterway?.kind === 'channel' ? findChannelCitation : findSchemeCitation;
  return (waterway && findCitation(own, other, waterway)) ?? findDraughtCitation(own, other);
}
