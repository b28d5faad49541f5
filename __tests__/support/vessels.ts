import { vesselCatalog } from '../../src/catalog/vessels';
import { groupItems } from '../../src/domain/arrays';

/** Returns the lights of `kind` that `vessel` itself carries, the highest first. */
export function listLights(vessel, kind) {
  return vessel.lights
    .filter(light => light.kind === kind && !light.isOnTow)
    .sort((left, right) => right.heightM - left.heightM);
}

/** Groups `lights` by their position in plan, keeping their order. */
export function listVerticalLines(lights) {
  return [...groupItems(lights, light => `${light.forwardM}:${light.starboardM}`).values()];
}

/** Asserts that `isApplicable` selects at least one vessel, and that each of them complies. */
export function expectCompliance(isApplicable, isCompliant) {
  const vessels = vesselCatalog.listAll().filter(isApplicable);
  expect(vessels).not.toHaveLength(0);
  expect(vessels.filter(vessel => !isCompliant(vessel)).map(vessel => vessel.id)).toEqual([]);
}
