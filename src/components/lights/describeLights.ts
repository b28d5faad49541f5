import { weakMapMemoize } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';
import type { LightGroup } from '../../domain/lights/light';
import { getLightPattern, type LightColumn } from '../../domain/lights/lightPattern';
import type { VesselRecord } from '../../domain/lights/vessel';

/** A drag asks for the same few phrases at each step. */
const describeOffset = weakMapMemoize(
  (t: TFunction<'lights'>, offset: NonNullable<LightColumn['offset']>, lights: string): string =>
    t(`offset.${offset}`, { lights }),
);

/** Describes only what is seen, such as "green over white, red lower right". */
export function describeVisibleLights(
  t: TFunction<'lights'>,
  vessel: Pick<VesselRecord, 'lights' | 'illumination'>,
  bearingDeg: number,
  isMakingWay = true,
): string {
  const phrases = getLightPattern(vessel, bearingDeg, isMakingWay).map(column => {
    const lights = column.lights
      .map(({ color, isFlashing }) =>
        isFlashing ? t('flashingColor', { color: t(`color.${color}`) }) : t(`color.${color}`),
      )
      .join(t('verticalSeparator'));
    return column.offset ? describeOffset(t, column.offset, lights) : lights;
  });
  if (vessel.illumination) phrases.push(t(`illuminationSeen.${vessel.illumination.kind}`));
  return phrases.join(t('columnSeparator'));
}

/** Names a group of lights, such as "Masthead light × 2". */
export function formatLightGroup(
  t: TFunction<'lights'>,
  { light, lightCount }: LightGroup,
  mast?: 'forward' | 'after',
): string {
  const kindName = mast
    ? t(`masthead.${mast}`)
    : t(`kind.${light.kind}`, { color: t(`color.${light.color}`) });
  const name = light.isOnTow ? t('onTow', { name: kindName }) : kindName;
  return lightCount > 1 ? `${name}\u00a0×\u00a0${lightCount}` : name;
}
