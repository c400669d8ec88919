import * as z from 'zod';

const pageQuerySchema = z.object({
  pp: z.coerce.number().int().min(1).max(100).catch(10),
  page: z.coerce.number().int().min(1).catch(1),
});

/** Returns the page of `items` that `query` asks for, as Localist's `/api/2/events` does. */
export function getLocalistPage(items: unknown[], query: unknown): object {
  const { pp: pageSize, page: pageNumber } = pageQuerySchema.parse(query);
  const pageCount = Math.ceil(items.length / pageSize);
  return {
    events: items.slice((pageNumber - 1) * pageSize, pageNumber * pageSize),
    page: {
      current: pageNumber,
      size: pageSize,
      total: pageCount,
      total_items: items.length,
      next_page: pageNumber < pageCount ? pageNumber + 1 : null,
      previous_page: pageNumber > 1 ? pageNumber - 1 : null,
    },
  };
}
