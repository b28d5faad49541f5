import { z } from 'zod';

export const feedSettingsShape = {
  // A radar polls 6 times a minute, so this serves several classes behind one address.
  MAX_FEED_REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(3000),
};
