import { z } from 'zod';

/** Rows run north from `lat0`, and columns east from `lon0`. */
export const windGridGeometrySchema = z.object({
  lat0: z.number(),
  lon0: z.number(),
  dLat: z.number().positive(),
  dLon: z.number().positive(),
  columnCount: z.int().min(2),
  rowCount: z.int().min(2),
});

export type WindGridGeometry = z.infer<typeof windGridGeometrySchema>;

export interface WindGrid extends WindGridGeometry {
  validTimesMs: number[];
  /**
   * Eastward wind in knots, at `(timeIndex * rowCount + rowIndex) * columnCount + columnIndex`.
   * NaN means unknown.
   */
  u: Float32Array;
  /** Northward wind, laid out like `u`. */
  v: Float32Array;
}
