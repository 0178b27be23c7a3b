export const signInService = (client) => ({
  requestCode: (email) => client.post('/auth/request-code', { email }),
  verify: (email, code) => client.post('/auth/verify', { email, code }),
  refresh: (refreshToken) => client.post('/auth/refresh', { refreshToken }, { quiet: true }),
  signOut: (refreshToken) => client.post('/auth/sign-out', { refreshToken }),
  ping: () => client.head('/health'),
});
