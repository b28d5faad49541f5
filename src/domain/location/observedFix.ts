import type { z } from 'zod';
import type { receiverSchema, observedFixSchema } from './observedFixSchema';

export const RECEIVERS = ['ship', 'phone'] as const;

export type Receiver = z.infer<typeof receiverSchema>;

export type ObservedFix = z.infer<typeof observedFixSchema>;
