import { z } from 'zod';
import { CATEGORIES } from './category';

export const categorySchema = z.enum(CATEGORIES);
