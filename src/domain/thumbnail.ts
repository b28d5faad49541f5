export type ThumbnailKind =
  | 'vessel'
  | 'shape'
  | 'buoy'
  | 'flag'
  | 'distress'
  | 'lifeSaving'
  | 'cover'
  | 'scenario'
  | 'rule'
  | 'sceneShip'
  | 'topic'
  | 'trainer';

/** Only a rule, a topic and a trainer have a large image, which can span a screen. */
export type ThumbnailSize = 'small' | 'large';

export function getThumbnailKey(kind: ThumbnailKind, id: string, size: ThumbnailSize): string {
  return `${kind}/${id}/${size}`;
}
