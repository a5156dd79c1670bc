import { z } from 'zod';

export const idParamsSchema = z.object({ id: z.guid() });

export const pageQuerySchema = z.object({
  page: z.coerce.number().int().min(1).max(100_000).default(1),
  per_page: z.coerce.number().int().min(1).max(100).default(25),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export function createPageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; total: z.ZodInt }> {
  return z.object({ items: z.array(item), total: z.int() });
}

export const FILE_CONTENT_TYPE = 'application/octet-stream';
export const fileBodySchema = z
  .unknown()
  .refine((body) => body instanceof Uint8Array, `Expected a file as ${FILE_CONTENT_TYPE}`);
