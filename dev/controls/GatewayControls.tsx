import type { PreviewServices } from '../preview/createPreviewServices';
import { GATEWAY_MODES, type GatewayMode } from '../standIns/simulatedGateway';

export function GatewayControls({ gateway }: PreviewServices) {
  return (
    <fieldset>
      <legend>Ship’s instruments</legend>
      <label>
        Gateway (connect to any address in Settings){' '}
        <select onChange={event => gateway.setMode(event.target.value as GatewayMode)}>
          {GATEWAY_MODES.map(mode => (
            <option key={mode}>{mode}</option>
          ))}
        </select>
      </label>
    </fieldset>
  );
}
