export const earningsService = (client) => ({
  totals: () => client.get('/earnings'),
  ledger: (cursor) => client.get('/ledger', { params: { cursor } }),
});
