import type { Position } from '../../domain/geodesy/position';
import type { Point } from '../../domain/map/mercator';
import type { Place } from '../../domain/map/place';

/**
 * - `port` stands beside a dot, `marker` beside a layer's marker, and `island` beside its position.
 * - `land` and `water` are centred on their position.
 * - `parallel` and `meridian` stand where their line meets the edge of the view.
 * - `card` has a background, and can have a `detail` and a `badge`.
 */
export type LabelKind = Place['kind'] | 'port' | 'marker' | 'parallel' | 'meridian' | 'card';

export interface MapLabel extends Position {
  /** A card with an empty text shows only its badge. */
  text: string;
  /** The default is `port`. */
  kind?: LabelKind;
  /** At a smaller scale the label is omitted. */
  maxNmPerPixel?: number;
  /** Like a `card`, it crosses the route if it has no other room. */
  isOnRoute?: boolean;
  detail?: string;
  badge?: { text: string; icon?: 'wind' | 'waves'; color: string; textColor: string };
  /** A unit vector on the screen. A card stands on that side of its position, or else opposite. */
  direction?: Point;
}
