import { vesselCatalog } from '../../../src/catalog/vessels';
import { groupViewsBySector, listViewLights } from '../../../src/domain/lights/vesselView';

test('all views of a sector show the same lights', () => {
  for (const [firstView, ...otherViews] of vesselCatalog.listAll().flatMap(groupViewsBySector)) {
    for (const view of otherViews) expect(listViewLights(view)).toEqual(listViewLights(firstView));
  }
});
