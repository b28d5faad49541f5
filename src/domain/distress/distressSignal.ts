import { z } from 'zod';
import { defineBilingualFields } from '../languageSchema';

const colorSchema = z.enum([
  'red',
  'orange',
  'yellow',
  'green',
  'blue',
  'black',
  'white',
  'hull',
  'steel',
]);

/** Coordinates are those of the `SignalScene` canvas. */
export const signalPictureSchema = z.strictObject({
  isNight: z.boolean(),
  /** The scenery in which the shapes stand. */
  setting: z.enum(['afloat', 'deck', 'mast', 'wheelhouse', 'aerial', 'shore']),
  /** A vessel afloat behind the shapes, amidships at `x`. */
  vessel: z.strictObject({ id: z.string(), x: z.number(), unitsPerM: z.number() }).optional(),
  shapes: z.array(
    z.strictObject({
      d: z.string(),
      color: colorSchema,
      opacity: z.number().min(0).max(1).optional(),
      /** With a width the path is stroked; without one it is filled. */
      strokeWidth: z.number().positive().optional(),
      isShaded: z.boolean().optional(),
      transform: z.string().optional(),
    }),
  ),
  /** Text that is the same in both languages, such as "SOS". */
  labels: z.array(
    z.strictObject({
      x: z.number(),
      y: z.number(),
      text: z.string(),
      fontSize: z.number().positive(),
      color: colorSchema,
    }),
  ),
});

export const distressSignalSchema = z.strictObject({
  id: z.string(),
  /** `location` holds the aids of Annex IV 3, which are not among the signals of Annex IV 1. */
  group: z.enum(['pyrotechnic', 'visual', 'sound', 'radio', 'location']),
  citation: z.string(),
  ...defineBilingualFields('name', 'meaning'),
  flagId: z.string().optional(),
  soundSignalId: z.string().optional(),
  picture: signalPictureSchema,
});

export type DistressSignal = z.infer<typeof distressSignalSchema>;
