import type { PreviewServices } from '../preview/createPreviewServices';
import { ChallengeControls } from './ChallengeControls';
import { ConnectionControls } from './ConnectionControls';
import { LocationControls } from './LocationControls';
import { StorageControls } from './StorageControls';

export function PreviewControls({ services }: { services: PreviewServices }) {
  return (
    <>
      <ChallengeControls {...services} />
      <ConnectionControls {...services} />
      <LocationControls {...services} />
      <StorageControls {...services} />
    </>
  );
}
