import { sql } from 'kysely';

/**
 * One page of `query`, ordered by the integer column `by` and then by id, as `{ items, nextCursor }`.
 * The cursor is the last row's place in that order, so a page costs the same however deep it is.
 */
export const readPage = async (query, { table, by, newestFirst = true, cursor, limit, present }) => {
  const direction = newestFirst ? 'desc' : 'asc';
  const [order, id] = [sql.ref(`${table}.${by}`), sql.ref(`${table}.id`)];
  const beyond = newestFirst ? sql`<` : sql`>`;
  const rows = await query
    .$if(Boolean(cursor), (rest) =>
      rest.where(sql`(${order}, ${id}) ${beyond} (${cursor.place}, ${cursor.id})`),
    )
    .orderBy(order, direction)
    .orderBy(id, direction)
    .limit(limit + 1)
    .execute();
  const last = rows.length > limit ? rows[limit - 1] : null;
  return { items: rows.slice(0, limit).map(present), nextCursor: last && `${last[by]}_${last.id}` };
};
