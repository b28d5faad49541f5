import { z } from 'zod';

/**
 * Returns an object schema that parses a missing or invalid object as the defaults of its fields.
 * Each field of `shape` must end in `.catch(default)` or be a group itself.
 */
export function defineFieldGroup<Shape extends Record<string, z.ZodCatch>>(shape: Shape) {
  const schema = z.object(shape);
  return schema.catch(() => schema.parse({}, { jitless: true }));
}
