import type { PreviewServices } from '../preview/createPreviewServices';

function reinstallApp(): void {
  localStorage.clear();
  window.parent.location.reload();
}

export function StorageControls({ storage }: PreviewServices) {
  return (
    <fieldset>
      <legend>Storage</legend>
      <label>
        <input type="checkbox" onChange={event => storage.setWritable(!event.target.checked)} />
        Storage is full
      </label>
      <button onClick={reinstallApp}>Erase everything and restart</button>
    </fieldset>
  );
}
