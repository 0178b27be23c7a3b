export const earningsService = (client) => ({
  totals: () => client.get('/earnings'),
  ledger: (cursor) => client.get('/ledger', { params: { cursor } }),
  withdrawals: (cursor) => client.get('/withdrawals', { params: { cursor } }),
  withdraw: (amount, actionId) => client.post('/withdrawals', { amount, actionId }),
  startBankOnboarding: (kind) => client.post('/payout/onboarding', { client: kind }),
});
