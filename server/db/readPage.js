import { sql } from 'kysely';

/** Narrows `query` to the rows of one page, and one more, which shows whether another page follows. */
export const narrowToPage = (query, { table, by, newestFirst = true, cursor, limit }) => {
  const direction = newestFirst ? 'desc' : 'asc';
  const [order, id] = [sql.ref(`${table}.${by}`), sql.ref(`${table}.id`)];
  const beyond = newestFirst ? sql`<` : sql`>`;
  return query
    .$if(Boolean(cursor), (rest) =>
      rest.where(sql`(${order}, ${id}) ${beyond} (${cursor.place}, ${cursor.id})`),
    )
    .orderBy(order, direction)
    .orderBy(id, direction)
    .limit(limit + 1);
};

/**
 * One page of `query`, ordered by the integer column `by` and then by id, as `{ items, nextCursor }`.
 * The cursor is the last row's place in that order, so a page costs the same however deep it is.
 */
export const readPage = async (query, page) => {
  const { by, limit, present } = page;
  const rows = await narrowToPage(query, page).execute();
  const last = rows.length > limit ? rows[limit - 1] : null;
  return { items: rows.slice(0, limit).map(present), nextCursor: last && `${last[by]}_${last.id}` };
};
