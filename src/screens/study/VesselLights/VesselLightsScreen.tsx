import type { StaticScreenProps } from '@react-navigation/native';
import { VesselLightsView } from '../shared/vesselLights/VesselLightsView';

export function VesselLightsScreen({ route }: StaticScreenProps<{ vesselId: string }>) {
  return <VesselLightsView vesselId={route.params.vesselId} />;
}
