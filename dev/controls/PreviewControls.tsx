import type { PreviewServices } from '../preview/createPreviewServices';
import { ConnectionControls } from './ConnectionControls';
import { LocationControls } from './LocationControls';
import { StorageControls } from './StorageControls';

export function PreviewControls({ services }: { services: PreviewServices }) {
  return (
    <>
      <ConnectionControls {...services} />
      <LocationControls {...services} />
      <StorageControls {...services} />
    </>
  );
}
