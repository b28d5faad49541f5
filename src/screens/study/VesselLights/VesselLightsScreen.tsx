import type { StaticScreenProps } from '@react-navigation/native';
import { VesselLightsView, type VesselLightsParams } from '../shared/vesselLights/VesselLightsView';

export function VesselLightsScreen({ route }: StaticScreenProps<VesselLightsParams>) {
  return <VesselLightsView {...route.params} />;
}
