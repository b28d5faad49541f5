import type { Quantity } from './unitPreferences';

export const NAUTICAL_MILE_M = 1852;
const FOOT_M = 0.3048;
const FATHOM_M = 6 * FOOT_M;
const STATUTE_MILE_M = 5280 * FOOT_M;
const HOUR_S = 3600;
/** The conventional value: 13,595.1 kg/m³ of mercury under standard gravity. */
const MILLIMETRE_OF_MERCURY_PA = 133.322387415;

interface UnitsByQuantity {
  speed: 'kn' | 'kmh' | 'mps' | 'mph';
  distance: 'nm' | 'cable' | 'km' | 'mi' | 'm' | 'shackle';
  depth: 'm' | 'ft' | 'fathom';
  pressure: 'hpa' | 'inhg' | 'mmhg';
}

export type Unit<Kind extends Quantity = Quantity> = UnitsByQuantity[Kind];

/** The size of each unit in m/s, metres or pascals. Every factor is exact by definition. */
export const UNIT_FACTORS: { [Kind in Quantity]: Record<Unit<Kind>, number> } = {
  speed: {
    kn: NAUTICAL_MILE_M / HOUR_S,
    kmh: 1000 / HOUR_S,
    mps: 1,
    mph: STATUTE_MILE_M / HOUR_S,
  },
  distance: {
    nm: NAUTICAL_MILE_M,
    cable: NAUTICAL_MILE_M / 10,
    km: 1000,
    mi: STATUTE_MILE_M,
    m: 1,
    shackle: 15 * FATHOM_M,
  },
  depth: { m: 1, ft: FOOT_M, fathom: FATHOM_M },
  pressure: { hpa: 100, inhg: 25.4 * MILLIMETRE_OF_MERCURY_PA, mmhg: MILLIMETRE_OF_MERCURY_PA },
};

export function convertUnits<Kind extends Quantity>(
  quantity: Kind,
  value: number,
  sourceUnit: Unit<Kind>,
  targetUnit: Unit<Kind>,
): number {
  const factors = UNIT_FACTORS[quantity];
  return value * (factors[sourceUnit] / factors[targetUnit]);
}
