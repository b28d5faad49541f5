import { z } from 'zod';

export const limitSchema = z.coerce.number().int().positive();

export const httpUrlSchema = z.url({
  protocol: /^https?$/,
  error: 'expected an http or https URL',
});
