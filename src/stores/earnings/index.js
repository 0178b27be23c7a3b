import { createServerStore } from '@stores/server';

export const useEarningsStore = createServerStore({
  cacheName: 'earnings',
  read: (api) => api.earnings.totals(),
});
