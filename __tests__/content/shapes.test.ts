import { shapeCatalog } from '../../src/catalog/shapes';
import { vesselCatalog } from '../../src/catalog/vessels';
import { createProjector } from '../../src/domain/lights/projection';
import { layOutHoist } from '../../src/domain/shapes/shapeForm';
import { listLights } from '../support/vessels';

const dredger = vesselCatalog.getById('dredging');

test.each(vesselCatalog.listAll().filter(vessel => vessel.shapeId))(
  '$id carries the hoists of her day shape',
  vessel => {
    const expectedForms = shapeCatalog.getById(vessel.shapeId).hoists.map(hoist => hoist.forms);
    expect(vessel.hoists.map(hoist => hoist.forms)).toEqual(expectedForms);
  },
);

test.each(shapeCatalog.listAll().filter(shape => shape.hoists.length > 1))(
  'the inset of $id has the same left-to-right order as its vessel',
  ({ vessel, bearingDeg }) => {
    const offsetsM = vessel.hoists.map(createProjector(bearingDeg)).map(point => point.rightM);
    expect(offsetsM).toEqual([...offsetsM].sort((left, right) => left - right));
  },
);

test('a dredger’s diamonds are on the side of her green lights', () => {
  const diamonds = dredger.hoists.find(hoist => hoist.forms[0] === 'diamond');
  const greenLight = listLights(dredger, 'allRound').find(light => light.color === 'green');
  expect(diamonds.starboardM).toBe(greenLight.starboardM);
});

test('Annex I 4(b): a dredger’s side shapes are no higher than her lowest ball', () => {
  const [diamonds, centerHoist, balls] = dredger.hoists;
  const dropM = layOutHoist(centerHoist.forms).shapes.at(-1).top * dredger.hull.shapeDiameterM;
  expect(Math.max(diamonds.heightM, balls.heightM)).toBeLessThanOrEqual(
    centerHoist.heightM - dropM,
  );
});

test.each([
  ['ball', 1],
  ['coneUp', 1],
  ['coneDown', 1],
  ['cylinder', 2],
  ['diamond', 2],
])('Annex I 6(a): a %s is %d diameters high', (form, expectedHeight) => {
  expect(layOutHoist([form]).height).toBe(expectedHeight);
});
