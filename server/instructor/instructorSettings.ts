import { z } from 'zod';
import { parseFrame } from '../../protocol/socket';
import { httpUrlSchema, limitSchema } from '../settingSchemas';

export const instructorSettingsShape = {
  INSTRUCTOR_BASE_URL: httpUrlSchema.transform(url => url.replace(/\/+$/, '')).optional(),
  INSTRUCTOR_MODEL: z.string().trim().optional(),
  INSTRUCTOR_API_KEY: z.string().trim().optional(),
  INSTRUCTOR_MAX_TOKENS: limitSchema.default(1024),
  INSTRUCTOR_EXTRA_FIELDS: z
    .string()
    .transform(parseFrame)
    .pipe(z.record(z.string(), z.unknown(), { error: 'expected a JSON object' }))
    .default({}),
  INSTRUCTOR_MAX_CONCURRENT_ANSWERS: limitSchema.default(8),
  INSTRUCTOR_MAX_QUESTIONS_PER_MINUTE: limitSchema.default(200),
};

export type InstructorSettings = z.infer<z.ZodObject<typeof instructorSettingsShape>>;
