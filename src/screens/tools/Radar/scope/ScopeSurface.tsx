import { useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { guardPress } from '../../../../components/common/tapGuard';
import type { Point } from '../../../../components/diagrams/polarGeometry';
import { isDangerous, type TrackedTarget } from '../../../../domain/radar/target';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { RadarPicture } from '../../../../store/radar/readRadarPicture';
import { MIN_TOUCH_SIZE } from '../../../../styles/metrics';
import { useRadarSelector } from '../useRadar';
import { joinDetails } from '../useTargetFormats';
import { findNearestBoxPoint, type PositionedCallout } from './layOutCallouts';
import { createViewProjection, isTargetDrawn, type ScopeView } from './scopeView';

const MAX_TAP_DISTANCE = MIN_TOUCH_SIZE / 2;

function computeDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function getTouchPoint({ nativeEvent }: GestureResponderEvent): Point {
  return { x: nativeEvent.locationX, y: nativeEvent.locationY };
}

export function findTappedTargetId(
  tapPoint: Point,
  targets: readonly TrackedTarget[],
  callouts: readonly PositionedCallout[],
  view: ScopeView,
): string | undefined {
  const projection = createViewProjection(view);
  return [
    ...callouts.map(({ targetId, box }) => ({
      id: targetId,
      point: findNearestBoxPoint(box, tapPoint),
    })),
    ...targets.flatMap(target => {
      const point = projection.getPoint(target.offsetNm);
      return isTargetDrawn(point, isDangerous(target), view) ? { id: target.id, point } : [];
    }),
  ]
    .map(({ id, point }) => ({ id, distance: computeDistance(point, tapPoint) }))
    .filter(({ id, distance }) => id !== undefined && distance <= MAX_TAP_DISTANCE)
    .sort((left, right) => left.distance - right.distance)[0]?.id;
}

export function isPictureLive({ liveSources, ownPosition }: RadarPicture): boolean {
  return liveSources.length > 0 && ownPosition.position !== null;
}

function useScopeDescription(): string {
  const { t } = useTranslation('radar');
  const { orientation, rangeNm, targetCount } = useRadarSelector(snapshot => ({
    orientation: snapshot.orientation,
    rangeNm: snapshot.settings.rangeNm,
    targetCount: isPictureLive(snapshot) ? snapshot.targetCount : null,
  }));
  const summary = joinDetails(
    t(`orientation.${orientation}`),
    t('miles', { value: rangeNm }),
    targetCount === null ? t('noData') : t('targetCount', { count: targetCount }),
  );
  return t('description', { summary });
}

/** Lies over the scope's layers. It takes their touches, and describes them to a screen reader. */
export function ScopeSurface({ onTap }: { onTap(point: Point): void }) {
  const description = useScopeDescription();
  const touchStartRef = useRef<Point>({ x: 0, y: 0 });

  function handleRelease(event: GestureResponderEvent) {
    const point = getTouchPoint(event);
    if (computeDistance(point, touchStartRef.current) <= MAX_TAP_DISTANCE) onTap(point);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      collapsable={false}
      onStartShouldSetResponder={() => true}
      onResponderGrant={event => {
        touchStartRef.current = getTouchPoint(event);
      }}
      onResponderRelease={event => guardPress(handleRelease)(event)}
      style={StyleSheet.absoluteFill}
    />
  );
}
