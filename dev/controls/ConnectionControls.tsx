import type { PreviewServices } from '../preview/createPreviewServices';

export function ConnectionControls({ network }: PreviewServices) {
  return (
    <fieldset>
      <legend>Connection</legend>
      <label>
        <input type="checkbox" onChange={event => network.setConnected(!event.target.checked)} />
        Airplane mode
      </label>
    </fieldset>
  );
}
