import { z } from 'zod';

/** The standard range scales of a marine radar. */
export const RANGE_SCALES_NM = [0.5, 0.75, 1.5, 3, 6, 12, 24] as const;
export const ORIENTATIONS = ['northUp', 'courseUp'] as const;
export const VECTOR_MODES = ['true', 'relative'] as const;
export const VECTOR_TIMES_MINUTES = [3, 6, 12, 30] as const;
export const CPA_LIMITS_NM = [0.25, 0.5, 1, 2] as const;

export const radarSettingsSchema = z.object({
  rangeNm: z.literal(RANGE_SCALES_NM),
  orientation: z.enum(ORIENTATIONS),
  vectorMode: z.enum(VECTOR_MODES),
  vectorMinutes: z.literal(VECTOR_TIMES_MINUTES),
  cpaLimitNm: z.literal(CPA_LIMITS_NM),
  isApproachAlertEnabled: z.boolean(),
});

export type RadarSettings = z.infer<typeof radarSettingsSchema>;

/** Returns the range scale whose ratio to `rangeNm` is nearest to 1. */
export function findNearestRangeScale(rangeNm: number): RadarSettings['rangeNm'] {
  const getError = (scaleNm: number) => Math.abs(Math.log(scaleNm / rangeNm));
  return RANGE_SCALES_NM.reduce((nearestNm, scaleNm) =>
    getError(scaleNm) < getError(nearestNm) ? scaleNm : nearestNm,
  );
}
