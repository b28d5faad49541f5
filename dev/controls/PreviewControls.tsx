import type { PreviewServices } from '../preview/createPreviewServices';
import { AlarmControls } from './AlarmControls';
import { ChallengeControls } from './ChallengeControls';
import { ConnectionControls } from './ConnectionControls';
import { GatewayControls } from './GatewayControls';
import { LocationControls } from './LocationControls';
import { NotificationControls } from './NotificationControls';
import { SatelliteControls } from './SatelliteControls';
import { StorageControls } from './StorageControls';

export function PreviewControls({ services }: { services: PreviewServices }) {
  return (
    <>
      <AlarmControls {...services} />
      <ChallengeControls {...services} />
      <ConnectionControls {...services} />
      <GatewayControls {...services} />
      <LocationControls {...services} />
      <NotificationControls {...services} />
      <SatelliteControls {...services} />
      <StorageControls {...services} />
    </>
  );
}
