import { z } from 'zod';

export const importWarningSchema = z.enum([
  'assumed_column_order',
  'assumed_leg_rows',
  'parenthesized_negatives',
  'skipped_total',
  'joined_segments',
  'ignored_schedule',
  'shortened_names',
]);

/** An interpretation of a route file that the user should check. */
export type ImportWarning = z.infer<typeof importWarningSchema>;
