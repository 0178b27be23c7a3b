export const placeService = (client) => ({
  search: async (q) => (await client.get('/geo/search', { params: { q } })).items,
});
