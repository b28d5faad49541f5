import type { View } from 'react-native';
import type { Rect } from '../domain/map/viewport';
import { createObservable } from '../domain/observable';

/** Records where each `MapObstacle` covers the map, in the map's own coordinates. */
export function createMapObstacles() {
  const rects = createObservable<readonly Rect[]>([]);
  const rectsById = new Map<string, Rect>();
  const viewsById = new Map<string, View>();
  let mapView: View | null = null;

  function setRect(id: string, rect: Rect | undefined): void {
    if (JSON.stringify(rectsById.get(id)) === JSON.stringify(rect)) return;
    if (rect) rectsById.set(id, rect);
    else rectsById.delete(id);
    rects.set([...rectsById.values()]);
  }

  function measureViews(): void {
    mapView?.measureInWindow((mapX, mapY) => {
      for (const [id, view] of viewsById) {
        view.measureInWindow((x, y, width, height) => {
          if (viewsById.has(id)) setRect(id, { x: x - mapX, y: y - mapY, width, height });
        });
      }
    });
  }

  function attachMap(view: View | null): void {
    mapView = view;
  }

  function attachView(id: string, view: View | null): void {
    if (view) {
      viewsById.set(id, view);
    } else {
      viewsById.delete(id);
      setRect(id, undefined);
    }
  }

  return { rects, setRect, measureViews, attachMap, attachView };
}
