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

export const TOPIC_PICTURES = [
  { id: 'rules', Picture: RulesPicture },
  { id: 'lights', Picture: LightsPicture },
  { id: 'shapes', Picture: ShapesPicture },
  { id: 'sounds', Picture: SoundsPicture },
  { id: 'buoys', Picture: BuoysPicture },
  { id: 'flags', Picture: FlagsPicture },
  { id: 'distress', Picture: DistressPicture },
  { id: 'lifeSaving', Picture: LifeSavingPicture },
  { id: 'glossary', Picture: GlossaryPicture },
];
