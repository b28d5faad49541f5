import { getItemAt, groupItems } from '../arrays';
import { OPTION_COUNT } from '../quiz/question';
import { sampleItems, sampleWeightedItems, shuffleItems, type RandomSource } from '../random';
import type { Light } from './light';
import type { Vessel } from './vessel';
import {
  getColorKey,
  getPatternKey,
  groupViewsBySector,
  isNearSectorLimit,
  listVesselViews,
  listViewLights,
  type VesselView,
} from './vesselView';

/** Rules 24(b) and 25(e) light these as power-driven vessels, although their group differs. */
const POWER_DRIVEN_IDS = ['composite-unit', 'motor-sailing'];
/** The lights that are low or of short range, and so are the first to be lost with distance. */
const NEAR_LIGHT_KINDS: Light['kind'][] = ['starboardSidelight', 'portSidelight', 'sternlight'];
const LOOK_ALIKE_OPTION_PROBABILITY = 0.25;
/** The weight of a distractor with the subject's group or colours. Any other weighs 1. */
const SIMILAR_DISTRACTOR_WEIGHT = 8;

export interface LightsRound {
  view: VesselView;
  /** The other vessels that show the same pattern from some bearing. */
  lookAlikes: Vessel[];
  options: Vessel[];
  /** The indexes in `options` of the vessel shown and of any look-alike. */
  correctIndexes: number[];
}

function listColorsTopDown(lights: readonly Light[]): string[] {
  return [...lights].sort((left, right) => right.heightM - left.heightM).map(light => light.color);
}

function listSignalColors({ lights }: Vessel): string[] {
  return listColorsTopDown(lights.filter(light => light.kind === 'allRound'));
}

/** Vessels of one class differ only in lights that depend on length or are optional. */
function getVesselClass(vessel: Vessel): string {
  const { id, group } = vessel;
  if (POWER_DRIVEN_IDS.includes(id)) return 'power';
  if (group === 'power' || group === 'towing' || group === 'sailing') return group;
  return `${group}:${listSignalColors(vessel).join()}`;
}

/** False if `view` has the vessel's all-round signal in the wrong order, or lacks it. */
function hasSignalInOrder(view: VesselView, vessel: Vessel): boolean {
  const missingColors = listSignalColors(vessel);
  for (const color of listColorsTopDown(listViewLights(view))) {
    if (color === missingColors[0]) missingColors.shift();
  }
  return missingColors.length === 0;
}

function listDistantLights(view: VesselView): Light[] {
  return listViewLights(view).filter(light => !NEAR_LIGHT_KINDS.includes(light.kind));
}

function listDistinctVessels(sectors: readonly VesselView[][]): Vessel[] {
  return [...new Set(sectors.map(views => getItemAt(views, 0).vessel))];
}

function drawView(
  vessels: readonly Vessel[],
  isLegible: (view: VesselView) => boolean,
  random: RandomSource,
): VesselView {
  for (const vessel of shuffleItems(vessels, random)) {
    const view = shuffleItems(listVesselViews(vessel), random).find(
      candidate => !isNearSectorLimit(candidate) && isLegible(candidate),
    );
    if (view) return view;
  }
  throw new Error(`isLegible rejected every view of ${vessels.length} vessels`);
}

/**
 * Draws one vessel from each class that cannot show `view`. The rules leave positions and some
 * lights open, so a class is excluded if any member has the same colours, near or from a distance,
 * and a matching signal.
 */
function drawDistractors(
  view: VesselView,
  vessels: readonly Vessel[],
  sameColorVessels: readonly Vessel[],
  random: RandomSource,
): Vessel[] {
  const possibleClasses = new Set(
    [view.vessel, ...sameColorVessels.filter(vessel => hasSignalInOrder(view, vessel))].map(
      getVesselClass,
    ),
  );
  return [...groupItems(vessels, getVesselClass)]
    .filter(([vesselClass]) => !possibleClasses.has(vesselClass))
    .flatMap(([, members]) => sampleItems(members, 1, random));
}

/** Returns a function that draws a round, whose vessel is none of `recentIds`. */
export function createLightsDrill(
  vessels: readonly Vessel[],
  isLegible: (view: VesselView) => boolean,
): (recentIds: readonly string[], random: RandomSource) => LightsRound {
  const sectors = vessels.flatMap(groupViewsBySector);
  const indexSectors = (listLights: (view: VesselView) => Light[]) =>
    groupItems(sectors, views => getColorKey(listLights(getItemAt(views, 0))));
  const sectorsByColorKey = indexSectors(listViewLights);
  const distantSectorsByColorKey = indexSectors(listDistantLights);

  return function drawRound(recentIds, random) {
    const view = drawView(
      vessels.filter(({ id }) => !recentIds.includes(id)),
      isLegible,
      random,
    );
    const patternKey = getPatternKey(view);
    const colorKey = getColorKey(listViewLights(view));
    const sameColorSectors = sectorsByColorKey.get(colorKey) ?? [];
    const sameColorVessels = listDistinctVessels([
      ...sameColorSectors,
      ...(distantSectorsByColorKey.get(colorKey) ?? []),
    ]);
    const lookAlikes = listDistinctVessels(
      sameColorSectors.filter(views =>
        views.some(other => other.vessel !== view.vessel && getPatternKey(other) === patternKey),
      ),
    );
    const correctOptions = [
      view.vessel,
      ...sampleItems(lookAlikes, Number(random() < LOOK_ALIKE_OPTION_PROBABILITY), random),
    ];
    const distractors = sampleWeightedItems(
      drawDistractors(view, vessels, sameColorVessels, random),
      OPTION_COUNT - correctOptions.length,
      vessel =>
        vessel.group === view.vessel.group || sameColorVessels.includes(vessel)
          ? SIMILAR_DISTRACTOR_WEIGHT
          : 1,
      random,
    );
    const options = shuffleItems([...correctOptions, ...distractors], random);
    return {
      view,
      lookAlikes,
      options,
      correctIndexes: correctOptions.map(vessel => options.indexOf(vessel)),
    };
  };
}
