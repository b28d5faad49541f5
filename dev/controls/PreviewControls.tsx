import type { PreviewServices } from '../preview/createPreviewServices';
import { ConnectionControls } from './ConnectionControls';
import { StorageControls } from './StorageControls';

export function PreviewControls({ services }: { services: PreviewServices }) {
  return (
    <>
      <ConnectionControls {...services} />
      <StorageControls {...services} />
    </>
  );
}
