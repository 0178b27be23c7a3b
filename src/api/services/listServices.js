import { LIMITS } from '#rules/limits.js';

/** A short list whose records are added, changed and removed one at a time. */
export const ownedListService = (client, path) => ({
  readAll: async () => {
    const records = [];
    let cursor;
    do {
      const page = await client.get(path, { params: { cursor, limit: LIMITS.maxPageSize } });
      records.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return records;
  },
  save: (id, fields) => (id ? client.patch(`${path}/${id}`, fields) : client.post(path, fields)),
  remove: (id) => client.delete(`${path}/${id}`),
});

/** A few rows that are replaced whole. */
export const replacedListService = (client, path) => ({
  readAll: async () => (await client.get(path)).items,
  replace: async (items) => (await client.put(path, { items })).items,
});
