import type { Clock } from '../clock';
import type { FeedSettings } from './feedSettings';
import type { FeedSources } from './FeedSources';
import { createJammingSource } from './jamming/createJammingSource';
import { createOrbitalElementSource } from './orbits/createOrbitalElementSource';
import { createUpstreamContext, type FailureLogger } from './upstream/UpstreamContext';
import { createVesselSource } from './vessels/createVesselSource';
import { createGridSource } from './weather/createGridSource';
import { createWeatherSource } from './weather/createWeatherSource';
import { OpenMeteoClient } from './weather/OpenMeteoClient';

export function createConfiguredFeeds(
  settings: FeedSettings,
  clock: Clock,
  logFailure: FailureLogger,
): FeedSources {
  const {
    AIS_TCP_ADDRESS: aisAddress,
    ADSB_URL: adsbUrls,
    ORBITAL_ELEMENTS_URL: elementsUrl,
  } = settings;
  const context = createUpstreamContext(settings, clock, logFailure);
  const aisCredit = { text: settings.AIS_CREDIT, url: settings.AIS_CREDIT_URL ?? null };
  const adsbCredit = { text: settings.ADSB_CREDIT, url: settings.ADSB_CREDIT_URL ?? null };
  const weatherClient = new OpenMeteoClient(settings, context);
  return {
    weather: createWeatherSource(weatherClient, clock),
    weatherGrid: createGridSource(weatherClient, context),
    vessels: aisAddress ? createVesselSource(aisAddress, aisCredit, context) : null,
    jamming: adsbUrls ? createJammingSource(adsbUrls, adsbCredit, context) : null,
    orbitalElements: elementsUrl ? createOrbitalElementSource(elementsUrl, context) : null,
  };
}
