import { z } from 'zod';
import { idSchema } from './fields';

export const mediaParamsSchema = z.object({ key: idSchema });

/** `GET /media/:key`. `size=thumbnail` returns a small square copy of a picture. */
export const mediaQuerySchema = z.object({ size: z.literal('thumbnail').optional() });
