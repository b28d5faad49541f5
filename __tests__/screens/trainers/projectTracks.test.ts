import { scenarioCatalog } from '../../../src/catalog/encounters';
import { vesselCatalog } from '../../../src/catalog/vessels';
import { measureLength } from '../../../src/components/construction/canvasPaths';
import { simulateRun } from '../../../src/domain/encounters/simulation';
import { projectTracks } from '../../../src/screens/trainers/simulator/EncounterDebrief/projectTracks';

const MAX_LENGTH_ERROR = 0.5;

function measurePath(path) {
  const points = [...path.matchAll(/(-?[\d.]+)[ ,](-?[\d.]+)/g)];
  return measureLength(points.map(([, x, y]) => ({ x: Number(x), y: Number(y) })));
}

test('a simplified track is as long as the line through all of its frames', () => {
  const shortenedScenarios = scenarioCatalog.listAll().filter(scenario => {
    const run = simulateRun(scenario, scenario.modelOrders, vesselCatalog.getById);
    const { ownTrack, targetTracks } = projectTracks(run, undefined, { width: 390, height: 320 });
    return [ownTrack, ...targetTracks].some(({ path, getPose }) => {
      const expectedLength = measureLength(run.frames.map((_, index) => getPose(index)));
      return Math.abs(measurePath(path) - expectedLength) > MAX_LENGTH_ERROR;
    });
  });
  expect(shortenedScenarios.map(scenario => scenario.id)).toEqual([]);
});
