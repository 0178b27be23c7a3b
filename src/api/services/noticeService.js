const LATEST = 10;

export const noticeService = (client) => ({
  latest: async () => (await client.get('/notices', { params: { limit: LATEST } })).items,
  registerDevice: (platform, token) => client.post('/device-tokens', { platform, token }),
});
