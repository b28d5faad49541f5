import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** One entry of Android's `GnssStatus`. A dual-frequency receiver has two for a satellite. */
export type StatusEntry = {
  constellationType: number;
  svid: number;
  cn0DbHz: number;
  azimuthDeg: number;
  elevationDeg: number;
  isUsedInFix: boolean;
};

type StatusEvent = { entries: StatusEntry[] };

/** Codegen requires the name `Spec`. */
export interface Spec extends TurboModule {
  startUpdates(): void;
  stopUpdates(): void;
  readonly onStatus: CodegenTypes.EventEmitter<StatusEvent>;
}

/** Null on iOS, which has no satellite API. */
export const nativeSatelliteStatus = TurboModuleRegistry.get<Spec>('SatelliteStatus');
