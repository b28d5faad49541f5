declare module 'magvar' {
  export const MODEL_EPOCH: number;
  export const MODEL_VALID_UNTIL: number;
  export function magvar(lat: number, lon: number, altitudeKm: number, decimalYear: number): number;
}
