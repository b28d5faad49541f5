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
  | 'sea'
  | 'seaWithBuoy'
  | 'jammingCell'
  | 'topic'
  | 'trainer';

/** A large image can span a screen. */
export type ThumbnailSize = 'small' | 'large';

export function getThumbnailKey(kind: ThumbnailKind, id: string, size: ThumbnailSize): string {
  return `${kind}/${id}/${size}`;
}
