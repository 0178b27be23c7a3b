import { MINUTE } from '#rules/time.js';

export const profileService = (client) => ({
  read: () => client.get('/profile'),
  update: (changes) => client.patch('/profile', changes),
  replacePhoto: (image) => client.put('/profile/photo', { image }, { waitMs: MINUTE }),
  removePhoto: () => client.delete('/profile/photo'),
  reviews: (cursor) => client.get('/reviews', { params: { cursor } }),
});
