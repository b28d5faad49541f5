import { memo, type ComponentProps } from 'react';
import { ruleSceneCatalog } from '../../catalog/rules';
import { vesselCatalog } from '../../catalog/vessels';
import { CroppedPicture } from '../../components/common/CroppedPicture';
import { DayScene } from '../../components/lights/DayScene';
import { NightScene } from '../../components/lights/NightScene';
import { NightThumbnail } from '../../components/lights/NightThumbnail';
import { SCENE_ASPECT_RATIO } from '../../components/lights/Seascape';
import {
  SceneStill,
  SectorStill,
  WhistleStill,
  type Blast,
} from '../../components/rules/SceneStill';
import { PICTURE_ASPECT_RATIO } from '../../components/topics/pictureSize';
import { TopicPicture } from '../../components/topics/TopicPicture';

type Subject =
  | { dayVesselId: string }
  | { nightVesselId: string }
  | { sceneId: string }
  | { blasts: Blast[] }
  | { hasSectors: true }
  | ComponentProps<typeof TopicPicture>;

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
  'rule-33': { topic: 'sounds' },
  'rule-34': { blasts: ['short', 'short', 'short', 'short', 'short'] },
  'rule-35': { blasts: ['prolonged', 'short', 'short'] },
  'rule-36': { nightVesselId: 'pair-trawling' },
  'rule-37': { topic: 'distress' },
  'rule-38': { dayVesselId: 'trawling-under-50m' },
  'rule-39': { topic: 'glossary' },
  'rule-40': { topic: 'glossary' },
  'rule-41': { topic: 'glossary' },
  'annex-1': { topic: 'lights' },
  'annex-2': { nightVesselId: 'trawling-hauling' },
  'annex-3': { topic: 'sounds' },
  'annex-4': { topic: 'distress' },
};

function renderSubject(subject: Subject, isLarge: boolean) {
  if ('topic' in subject) return <TopicPicture {...subject} />;
  if ('blasts' in subject) return <WhistleStill {...subject} />;
  if ('hasSectors' in subject) return <SectorStill />;
  if ('sceneId' in subject)
    return <SceneStill isDetailed={isLarge} scene={ruleSceneCatalog.getById(subject.sceneId)} />;
  if ('nightVesselId' in subject) {
    const vessel = vesselCatalog.getById(subject.nightVesselId);
    return isLarge ? (
      <NightScene vessel={vessel} bearingDeg={BEARING_DEG} />
    ) : (
      <NightThumbnail vessel={vessel} />
    );
  }
  return <DayScene vessel={vesselCatalog.getById(subject.dayVesselId)} bearingDeg={BEARING_DEG} />;
}

interface RulePictureProps {
  ruleId: string;
  aspectRatio: number;
  /** Adds the detail that a thumbnail omits. */
  isLarge?: boolean;
}

/** A decorative picture of a rule or an annex, cropped to `aspectRatio`. */
export const RulePicture = memo(function RulePicture({
  ruleId,
  aspectRatio,
  isLarge = false,
}: RulePictureProps) {
  const subject = SUBJECTS[ruleId] ?? { sceneId: ruleId };
  return (
    <CroppedPicture
      aspectRatio={aspectRatio}
      pictureAspectRatio={'topic' in subject ? PICTURE_ASPECT_RATIO : SCENE_ASPECT_RATIO}
    >
      {renderSubject(subject, isLarge)}
    </CroppedPicture>
  );
});
