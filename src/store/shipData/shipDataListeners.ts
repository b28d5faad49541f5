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

  // Names arrive only every 6 minutes, so targets are also collected while the radar is closed.
  shipData.subscribe({
    onAisMessage: message => store.targetTable.addShipMessage(message, Date.now()),
  });
  store.subscribe(updateConnection);
  lifecycle.addChangeListener(updateConnection);
  updateConnection();
}
