import { z } from 'zod';
import { OPTION_COUNT } from './question';

export const optionIndexSchema = z
  .int()
  .min(0)
  .max(OPTION_COUNT - 1);
