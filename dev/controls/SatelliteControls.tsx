import type { PreviewServices } from '../preview/createPreviewServices';
import { RECEIVER_MODES, type ReceiverMode } from '../standIns/fakeSatellites';

export function SatelliteControls({ satellites }: PreviewServices) {
  return (
    <fieldset>
      <legend>Satellites</legend>
      <label>
        Receiver{' '}
        <select onChange={event => satellites.setMode(event.target.value as ReceiverMode)}>
          {RECEIVER_MODES.map(mode => (
            <option key={mode}>{mode}</option>
          ))}
        </select>
      </label>
    </fieldset>
  );
}
