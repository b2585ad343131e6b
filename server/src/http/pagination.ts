import { idSchema } from '@yacht-delivery/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { toTimestamp, type Timestamp } from '../time.ts';
import { HttpError } from './http-error.ts';

export interface PageQuery {
  cursor?: string;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** `rows` comes from a query with `limit + 1`. The extra row shows that another page exists. */
export function createPage<Item>(
  rows: Item[],
  limit: number,
  getCursor: (item: Item) => string,
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > limit ? getCursor(lastItem) : null };
}

export function encodeCursor(timestamp: Timestamp, id: string): string {
  return `${Date.parse(timestamp)}_${id}`;
}

function decodeCursor(cursor: string): { timestamp: Timestamp; id: string } {
  const [, timeMs, id] = /^(\d{1,13})_(.+)$/.exec(cursor) ?? [];
  const parsedId = idSchema.safeParse(id);
  if (!parsedId.success) {
    throw new HttpError('validation_failed', 'cursor must be the nextCursor of a previous page');
  }
  return { timestamp: toTimestamp(Number(timeMs)), id: parsedId.data };
}

interface SortKey {
  timeColumn: string;
  idColumn: string;
  direction: 'asc' | 'desc';
}

/** Keyset pagination on (time, id), so that every page costs the same. */
export function limitToPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { timeColumn, idColumn, direction }: SortKey,
  { cursor, limit }: PageQuery,
): SelectQueryBuilder<Schema, Table, Row> {
  const [time, id] = [sql.ref(timeColumn), sql.ref(idColumn)];
  const firstPageQuery = query
    .orderBy(time, direction)
    .orderBy(id, direction)
    .limit(limit + 1);
  if (cursor === undefined) return firstPageQuery;
  const position = decodeCursor(cursor);
  const operator = direction === 'asc' ? '>' : '<';
  return firstPageQuery.where(
    sql`(${time}, ${id})`,
    operator,
    sql`(${position.timestamp}, ${position.id})`,
  );
}
