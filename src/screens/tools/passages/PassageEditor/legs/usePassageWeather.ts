import { useMemo } from 'react';
import { MAX_WEATHER_POINT_COUNT } from '../../../../../../protocol/feeds/weather';
import { assessWeather } from '../../../../../domain/passages/assessWeather';
import type { Leg } from '../../../../../domain/passages/legs';
import type { PassagePlan } from '../../../../../domain/passages/passage';
import { listWeatherSamples } from '../../../../../domain/passages/weatherSamples';
import { useRouteWeather } from '../../../../../hooks/feeds/useRouteWeather';

/** Only the leg report uses this, so editing a route requests no forecasts. */
export function usePassageWeather(passageId: string, plan: PassagePlan, legs: readonly Leg[]) {
  const samples = useMemo(() => listWeatherSamples(legs, MAX_WEATHER_POINT_COUNT), [legs]);
  const feed = useRouteWeather(passageId, samples);
  const pointForecasts = feed.data?.forecasts;
  const weather = useMemo(() => {
    const forecasts = samples.map((sample, index) => ({
      ...sample,
      hourly: pointForecasts?.[index]?.hourly,
    }));
    const assessments = legs.map(leg => assessWeather(plan, leg, forecasts));
    return { forecasts, assessments, statuses: assessments.map(({ status }) => status) };
  }, [legs, plan, pointForecasts, samples]);
  return { feed, ...weather };
}
