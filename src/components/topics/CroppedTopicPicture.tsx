import type { ComponentProps } from 'react';
import { CroppedPicture } from '../common/CroppedPicture';
import { PICTURE_ASPECT_RATIO } from './pictureSize';
import { TopicPicture } from './TopicPicture';

export const CATEGORY_TOPICS = {
  steering: 'rules',
  lights: 'lights',
  sounds: 'sounds',
  general: 'glossary',
  buoyage: 'buoys',
  flags: 'flags',
  distress: 'distress',
  navigation: 'glossary',
} as const;

export function CroppedTopicPicture({
  topic,
  aspectRatio,
}: ComponentProps<typeof TopicPicture> & { aspectRatio: number }) {
  return (
    <CroppedPicture aspectRatio={aspectRatio} pictureAspectRatio={PICTURE_ASPECT_RATIO}>
      <TopicPicture topic={topic} />
    </CroppedPicture>
  );
}
