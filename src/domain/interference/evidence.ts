import { z } from 'zod';
import type { Receiver } from '../location/observedFix';
import { receiverSchema } from '../location/observedFixSchema';

export const evidenceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('weakSignals'), levelDbHz: z.number(), baselineDbHz: z.number() }),
  z.object({ kind: z.literal('unusedSatellites'), inViewCount: z.int() }),
  z.object({
    kind: z.literal('jump'),
    receiver: receiverSchema,
    distanceNm: z.number(),
    timeMs: z.number(),
  }),
  z.object({ kind: z.literal('onLand'), receiver: receiverSchema, speedKn: z.number() }),
  z.object({ kind: z.literal('disagreement'), distanceNm: z.number() }),
]);

/** One observation that jamming or spoofing would explain. */
export type Evidence = z.infer<typeof evidenceSchema>;

type InterferenceKind = 'jamming' | 'spoofing';

export function getInterferenceKind({ kind }: Evidence): InterferenceKind {
  return kind === 'weakSignals' || kind === 'unusedSatellites' ? 'jamming' : 'spoofing';
}

/** Spoofing takes precedence, because a false position is more dangerous than none. */
export function assessEvidence(evidence: readonly Evidence[]): InterferenceKind | null {
  const kinds = evidence.map(getInterferenceKind);
  return kinds.includes('spoofing') ? 'spoofing' : (kinds[0] ?? null);
}

/** A disagreement puts both receivers in doubt, unless other evidence points to one of them. */
export function isReceiverSuspect(evidence: readonly Evidence[], receiver: Receiver): boolean {
  const suspects = evidence.flatMap(item => ('receiver' in item ? item.receiver : []));
  if (suspects.length > 0) return suspects.includes(receiver);
  return evidence.some(item => item.kind === 'disagreement');
}

/** Identifies a continuing condition, whatever its latest measurements. */
export function getEvidenceKey(evidence: Evidence): string {
  if (evidence.kind === 'jump') return `jump:${evidence.receiver}:${evidence.timeMs}`;
  return evidence.kind === 'onLand' ? `onLand:${evidence.receiver}` : evidence.kind;
}
