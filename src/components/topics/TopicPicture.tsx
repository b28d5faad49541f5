import { memo } from 'react';
import { GlossaryPicture } from './GlossaryPicture';
import { LightsPicture } from './LightsPicture';
import { RulesPicture } from './RulesPicture';
import {
  BuoysPicture,
  DistressPicture,
  FlagsPicture,
  LifeSavingPicture,
  ShapesPicture,
  SoundsPicture,
} from './signalPictures';

const PICTURES = {
  rules: RulesPicture,
  lights: LightsPicture,
  shapes: ShapesPicture,
  sounds: SoundsPicture,
  buoys: BuoysPicture,
  flags: FlagsPicture,
  distress: DistressPicture,
  lifeSaving: LifeSavingPicture,
  glossary: GlossaryPicture,
};

/** A decorative picture. It is drawn from fixed values, so the first screen loads no content. */
export const TopicPicture = memo(function TopicPicture({
  topic,
}: {
  topic: keyof typeof PICTURES;
}) {
  const Picture = PICTURES[topic];
  return <Picture />;
});
