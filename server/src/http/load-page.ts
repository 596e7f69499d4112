import type { Page } from './common-schemas.js';

/** Selects one row more than `pageSize`, so that `nextCursor` is null exactly when no row follows. */
export async function loadPage<Row>(
  pageSize: number,
  selectRows: (limit: number) => PromiseLike<Row[]>,
  getCursor: (lastRow: Row) => string | number,
): Promise<Page<Row>> {
  const rows = await selectRows(pageSize + 1);
  const items = rows.slice(0, pageSize);
  return { items, nextCursor: rows.length > pageSize ? String(getCursor(items.at(-1)!)) : null };
}
