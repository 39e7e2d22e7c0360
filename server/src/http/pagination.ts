import { z } from 'zod';
import { idSchema, instantSchema } from './fields.ts';

/** The sort key of the last row of a page. */
export interface Cursor {
  at: string;
  id: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

const cursorPartsSchema = z.tuple([instantSchema, idSchema]);

const cursorSchema = z.string().transform((text, context): Cursor => {
  const parts = cursorPartsSchema.safeParse(Buffer.from(text, 'base64url').toString().split(' '));
  if (!parts.success) {
    context.addIssue({ code: 'custom', message: 'must be a nextCursor value of this list' });
    return z.NEVER;
  }
  return { at: parts.data[0], id: parts.data[1] };
});

export const pageQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).max(100).default(30),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export function createPageSchema<Item extends z.ZodType>(componentName: string, itemSchema: Item) {
  return z
    .object({ items: z.array(itemSchema), nextCursor: z.string().nullable() })
    .meta({ id: componentName });
}

/** The SQL parameters of a keyset query: cursor time, cursor id, and one row more than the page. */
export function getPageParameters({
  cursor,
  limit,
}: PageQuery): [string | null, string | null, number] {
  return [cursor?.at ?? null, cursor?.id ?? null, limit + 1];
}

/** Builds a page from `rows` that were selected with getPageParameters. */
export function createPage<Item>(
  rows: Item[],
  { limit }: PageQuery,
  getCursor: (item: Item) => Cursor,
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || !lastItem) {
    return { items, nextCursor: null };
  }
  const { at, id } = getCursor(lastItem);
  return { items, nextCursor: Buffer.from(`${at} ${id}`).toString('base64url') };
}
