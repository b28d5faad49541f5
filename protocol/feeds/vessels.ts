import { z } from 'zod';
import { positionSchema } from '../../src/domain/geodesy/position';
import { particularsSchema } from '../../src/domain/nmea/aisMessage';
import { tileSchema } from './coarsePositions';

const vesselReportSchema = positionSchema.extend({
  // Optional, so that either side can be of an earlier release.
  ...particularsSchema.shape,
  mmsi: z.string(),
  name: z.string().nullable(),
  sogKn: z.number().min(0).nullable(),
  cogDeg: z.number().min(0).lt(360).nullable(),
  headingDeg: z.number().min(0).lt(360).nullable(),
  /** True if `mmsi` is also heard at another position, in any tile. */
  isMmsiShared: z.boolean().optional(),
  /** The time of the report, in epoch seconds on the server's clock. */
  ts: z.number(),
});

export type VesselReport = z.infer<typeof vesselReportSchema>;

export const vesselSnapshotSchema = z.object({
  /** False if the feed is connected but delivers nothing from anywhere. */
  isReceiving: z.boolean(),
  /** The requested tiles in which the feed has recently heard a vessel. */
  coveredTiles: z.array(tileSchema),
  vessels: z.array(vesselReportSchema),
});

export type VesselSnapshot = z.infer<typeof vesselSnapshotSchema>;
