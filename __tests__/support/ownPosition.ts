import { encodeRmc } from '../../dev/nmea/encodeSentences';
import { PUBLISH_INTERVAL_MS } from '../../src/services/shipData/ShipDataLink';
import { openAppStore } from '../../src/store/openAppStore';
import { readOwnFix } from '../../src/store/position/readOwnFix';
import { enableGateway } from '../../src/store/shipData/gatewaySlice';
import { createTestServices } from './createTestServices';

const GATEWAY_ADDRESS = { host: 'gateway.invalid', port: 10110 };

/** Opens the store on a fake clock, with the phone's receiver running. */
export async function launchPositionStore(serviceOverrides = {}) {
  const services = createTestServices(serviceOverrides);
  const store = await openAppStore(services);
  services.locationTracker.subscribe({});
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...services,
    store,
    readFix: () => readOwnFix(store.getState(), services),
    listEvidenceKinds: () =>
      store
        .getState()
        .interferenceLog.filter(entry => entry.endMs === null)
        .map(entry => entry.evidence.kind),
    async connectGateway() {
      store.dispatch(enableGateway(GATEWAY_ADDRESS));
      await jest.advanceTimersByTimeAsync(0);
    },
    sendShipFix(changes) {
      services.gateway.sendText(encodeRmc({ ...services.location.getReading(), ...changes }));
      jest.advanceTimersByTime(PUBLISH_INTERVAL_MS);
    },
  };
}
