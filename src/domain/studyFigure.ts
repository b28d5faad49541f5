import { z } from 'zod';
import { buoySchema } from './buoys/buoy';
import { FULL_CIRCLE_DEG } from './lights/light';

const vesselViewFields = {
  vesselId: z.string(),
  /** The observer's bearing from the vessel, clockwise from its bow. */
  bearingDeg: z.number().min(0).lt(FULL_CIRCLE_DEG),
};

/** A picture or a sound, as a reference to records under content/. */
export const studyFigureSchema = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.literal('lights'), ...vesselViewFields, isMakingWay: z.boolean() }),
  z.strictObject({ kind: z.literal('vesselByDay'), ...vesselViewFields }),
  z.strictObject({ kind: z.literal('shape'), shapeId: z.string() }),
  z.strictObject({
    kind: z.literal('buoy'),
    buoyId: z.string(),
    shape: buoySchema.shape.shapes.element.optional(),
  }),
  z.strictObject({ kind: z.literal('rhythm'), buoyId: z.string(), notation: z.string() }),
  z.strictObject({
    kind: z.literal('flags'),
    /** From the top down. The id of a two-flag signal stands for both its flags. */
    flagIds: z.array(z.string()).min(1),
  }),
  z.strictObject({ kind: z.literal('sound'), signalId: z.string() }),
  z.strictObject({ kind: z.literal('drawing'), drawingId: z.string() }),
]);

export type StudyFigureReference = z.infer<typeof studyFigureSchema>;
