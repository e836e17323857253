import { z } from 'zod';
import { createTextSchema, numberTextSchema } from './fields';

const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

/** The query parameters of every list. `cursor` is the `next` value of the previous page. */
export const pageQuerySchema = z.object({
  cursor: createTextSchema(0, 2000).optional(),
  limit: numberTextSchema.pipe(z.int().min(1).max(MAX_PAGE_SIZE)).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), next: z.string().nullable() });
}
