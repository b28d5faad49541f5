import { z } from 'zod';
import { defineBilingualFields } from '../languageSchema';

export const DRAWING_WIDTH = 360;

const colorSchema = z.enum([
  'ink',
  'muted',
  'primary',
  'accent',
  'red',
  'green',
  'yellow',
  'magenta',
  'land',
  'shallow',
  'paper',
]);

const pointFields = { x: z.number(), y: z.number() };
const paintFields = {
  stroke: colorSchema.optional(),
  fill: colorSchema.optional(),
  strokeWidth: z.number().optional(),
  dashed: z.boolean().optional(),
  opacity: z.number().min(0).max(1).optional(),
};

const shapeSchema = z.discriminatedUnion('kind', [
  z.strictObject({
    kind: z.literal('path'),
    d: z.string().regex(/^M[\d\s.,eMLHVCSQTAZmlhvcsqtaz-]+$/),
    arrow: z.enum(['end', 'both']).optional(),
    ...paintFields,
  }),
  z.strictObject({
    kind: z.literal('circle'),
    ...pointFields,
    radius: z.number().positive(),
    ...paintFields,
  }),
  z.strictObject({
    kind: z.literal('vessel'),
    ...pointFields,
    headingDeg: z.number(),
    length: z.number().positive().optional(),
    boom: z.enum(['port', 'starboard']).optional(),
    ...paintFields,
  }),
]);

const labelSchema = z.strictObject({
  ...pointFields,
  ...defineBilingualFields('text'),
  color: colorSchema.optional(),
  width: z.number().positive().optional(),
});

export const drawingSchema = z.strictObject({
  id: z.string(),
  height: z.number().positive(),
  ...defineBilingualFields('description'),
  shapes: z.array(shapeSchema).min(1),
  labels: z.array(labelSchema),
});

export type Drawing = z.infer<typeof drawingSchema>;
export type DrawingShape = z.infer<typeof shapeSchema>;
export type DrawingColor = z.infer<typeof colorSchema>;
