import type { Clock } from '../../../server/clock';
import type { FeedSources } from '../../../server/feeds/FeedSources';
import { createFakeJammingMap } from './fakeJamming';
import { createFakeOrbitalElements } from './fakeOrbitalElements';
import { createFakeVesselSnapshot } from './fakeVessels';
import { createFakeForecast, getLatestFakeGrid } from './fakeWeather';

/** Each fake is a pure function of the request and the time. */
export function createFakeFeeds({ getNowMs }: Clock): FeedSources {
  const attribution = { text: 'Rubban simulator', url: 'https://example.com/' };
  return {
    vessels: {
      attribution,
      getSnapshot: async tiles => createFakeVesselSnapshot(tiles, getNowMs()),
    },
    weather: {
      attribution,
      getForecasts: async points => points.map(point => createFakeForecast(point, getNowMs())),
    },
    weatherGrid: { attribution, getGrid: async region => getLatestFakeGrid(region, getNowMs()) },
    jamming: { attribution, getMap: async () => createFakeJammingMap(getNowMs()) },
    orbitalElements: {
      attribution,
      getElements: async () => createFakeOrbitalElements(getNowMs()),
    },
  };
}
