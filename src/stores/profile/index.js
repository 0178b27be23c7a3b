import { createPagedStore, createServerStore } from '@stores/server';

export const useProfileStore = createServerStore({ cacheName: 'profile', read: (api) => api.profile.read() });
export const useReviewsStore = createPagedStore({
  cacheName: 'reviews',
  readPage: (api, cursor) => api.profile.reviews(cursor),
});

export const changeProfile = (changes) => useProfileStore.change((api) => api.profile.update(changes));
export const replacePhoto = (image) => useProfileStore.change((api) => api.profile.replacePhoto(image));
export const removePhoto = () => useProfileStore.change((api) => api.profile.removePhoto());

export const useCurrency = () => useProfileStore(({ data }) => data?.currency);
