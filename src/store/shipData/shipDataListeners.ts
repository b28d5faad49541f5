import type { GatewayAddress } from '../../domain/nmea/gatewayAddress';
import type { Services } from '../../services/Services';
import type { AppStore } from '../createAppStore';

/** Keeps the ship's instruments connected while the gateway is enabled and the app is visible. */
export function startShipDataListeners(store: AppStore, { lifecycle, shipData }: Services): void {
  let connectedAddress: GatewayAddress | null = null;

  function updateConnection(): void {
    const { address, isEnabled } = store.getState().gateway;
    const nextAddress = isEnabled && lifecycle.isVisible() ? address : null;
    if (nextAddress === connectedAddress) return;
    connectedAddress = nextAddress;
    if (nextAddress) shipData.connect(nextAddress);
    else shipData.disconnect();
  }

  store.subscribe(updateConnection);
  lifecycle.addChangeListener(updateConnection);
  updateConnection();
}
