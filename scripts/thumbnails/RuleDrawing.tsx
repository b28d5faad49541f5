import type { ComponentType } from 'react';
import { ruleSceneCatalog } from '../../src/catalog/rules';
import { vesselCatalog } from '../../src/catalog/vessels';
import { DayScene } from '../../src/components/lights/DayScene';
import { NightScene } from '../../src/components/lights/NightScene';
import { AuditPicture } from '../../src/components/rules/AuditPicture';
import {
  SceneStill,
  SectorStill,
  WhistleStill,
  type Blast,
} from '../../src/components/rules/SceneStill';
import { LightsPicture } from '../../src/components/topics/LightsPicture';
import { DistressPicture, SoundsPicture } from '../../src/components/topics/signalPictures';
import { VesselDrawing } from './VesselDrawing';

type Subject =
  | { dayVesselId: string }
  | { nightVesselId: string }
  | { sceneId: string }
  | { blasts: Blast[] }
  | { hasSectors: true }
  | { tickCount: number }
  | { Picture: ComponentType };

const BEARING_DEG = 65;

/** A rule that is absent here shows its own scene. */
const SUBJECTS: Partial<Record<string, Subject>> = {
  'rule-1': { dayVesselId: 'power-driven-50m-or-more' },
  'rule-2': { dayVesselId: 'aground-50m-or-more' },
  'rule-3': { dayVesselId: 'sailing' },
  'rule-4': { dayVesselId: 'power-driven-under-50m' },
  'rule-5': { nightVesselId: 'sailing' },
  'rule-11': { sceneId: 'rule-14' },
  'rule-20': { nightVesselId: 'power-driven-under-50m' },
  'rule-21': { hasSectors: true },
  'rule-22': { nightVesselId: 'power-driven-under-12m' },
  'rule-23': { nightVesselId: 'power-driven-50m-or-more' },
  'rule-24': { nightVesselId: 'towing-long-tow' },
  'rule-25': { nightVesselId: 'sailing-red-over-green' },
  'rule-26': { nightVesselId: 'trawling-under-50m' },
  'rule-27': { nightVesselId: 'restricted' },
  'rule-28': { nightVesselId: 'constrained-by-draught' },
  'rule-29': { nightVesselId: 'pilot' },
  'rule-30': { nightVesselId: 'anchored-100m-or-more' },
  'rule-31': { dayVesselId: 'seaplane' },
  'rule-32': { blasts: ['prolonged'] },
  'rule-33': { Picture: SoundsPicture },
  'rule-34': { blasts: ['short', 'short', 'short', 'short', 'short'] },
  'rule-35': { blasts: ['prolonged', 'short', 'short'] },
  'rule-36': { nightVesselId: 'pair-trawling' },
  'rule-37': { Picture: DistressPicture },
  'rule-38': { dayVesselId: 'trawling-under-50m' },
  'rule-39': { tickCount: 1 },
  'rule-40': { tickCount: 2 },
  'rule-41': { tickCount: 3 },
  'annex-1': { Picture: LightsPicture },
  'annex-2': { nightVesselId: 'trawling-hauling' },
  'annex-3': { Picture: SoundsPicture },
  'annex-4': { Picture: DistressPicture },
};

/** The picture of a rule or an annex. `isLarge` adds the detail that a list has no room for. */
export function RuleDrawing({ ruleId, isLarge }: { ruleId: string; isLarge: boolean }) {
  const subject = SUBJECTS[ruleId] ?? { sceneId: ruleId };
  if ('Picture' in subject) return <subject.Picture />;
  if ('blasts' in subject) return <WhistleStill {...subject} />;
  if ('tickCount' in subject) return <AuditPicture {...subject} />;
  if ('hasSectors' in subject) return <SectorStill />;
  if ('sceneId' in subject)
    return <SceneStill isDetailed={isLarge} scene={ruleSceneCatalog.getById(subject.sceneId)} />;
  if ('nightVesselId' in subject) {
    const vessel = vesselCatalog.getById(subject.nightVesselId);
    return isLarge ? (
      <NightScene vessel={vessel} bearingDeg={BEARING_DEG} />
    ) : (
      <VesselDrawing vessel={vessel} />
    );
  }
  return <DayScene vessel={vesselCatalog.getById(subject.dayVesselId)} bearingDeg={BEARING_DEG} />;
}
