import { skipToken } from '@reduxjs/toolkit/query/react';
import { roundToWeatherPoint } from '../../../protocol/feeds/coarsePositions';
import { computeDistanceNm } from '../../domain/geodesy/greatCircle';
import type { Position } from '../../domain/geodesy/position';
import { MINUTE_MS } from '../../domain/time';
import { feedApiSlice } from '../../store/feeds/feedApiSlice';
import { SAME_AREA_NM, type PointWeather, type RouteWeather } from '../../store/feeds/fetchWeather';
import { useFeedQuery, type FeedState } from './useFeedQuery';

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

export function usePointWeather(position: Position | null): FeedState<PointWeather> {
  const point = position && roundToWeatherPoint(position);
  const { latestData, ...state } = useFeedQuery(
    feedApiSlice.endpoints.pointWeather,
    point ?? skipToken,
    REFRESH_INTERVAL_MS,
  );
  // When the position reaches the next point, the old forecast stays while the new one loads.
  const isSameArea =
    point && latestData && computeDistanceNm(point, latestData.forecast) <= SAME_AREA_NM;
  return isSameArea ? { ...state, data: latestData } : state;
}

/** Each new point costs upstream quota, so pass `positions` only when editing has settled. */
export function useRouteWeather(positions: readonly Position[]): FeedState<RouteWeather> {
  const points = positions.length > 0 ? positions.map(roundToWeatherPoint) : skipToken;
  return useFeedQuery(feedApiSlice.endpoints.routeWeather, points, REFRESH_INTERVAL_MS);
}
