import { z } from 'zod';
import { defineBilingualFields } from '../languageSchema';
import { signalPictureSchema } from './distressSignal';

/** A signal of the table that SOLAS V/29 requires on the bridge. */
export const lifeSavingSignalSchema = z.strictObject({
  id: z.string(),
  /** Who signals to whom. One signal can have another meaning in another group. */
  group: z.enum(['shore', 'apparatus', 'aircraft', 'ship', 'survivors']),
  /** `name` says only what is seen, because the signals test asks for `meaning`. */
  ...defineBilingualFields('name', 'meaning'),
  note: z.strictObject(defineBilingualFields('text')).optional(),
  picture: signalPictureSchema,
});

export type LifeSavingSignal = z.infer<typeof lifeSavingSignalSchema>;
