import { BROWSER_KIND, visitBankPage } from '@device/bankPage';
import { askServer } from '@stores/phone';
import { useProfileStore } from '@stores/profile';
import { createPagedStore, createServerStore } from '@stores/server';

export const useEarningsStore = createServerStore({
  cacheName: 'earnings',
  read: (api) => api.earnings.totals(),
});
export const useLedgerStore = createPagedStore({
  cacheName: 'ledger',
  readPage: (api, cursor) => api.earnings.ledger(cursor),
});
export const useWithdrawalsStore = createPagedStore({
  cacheName: 'withdrawals',
  readPage: (api, cursor) => api.earnings.withdrawals(cursor),
});

export const refreshMoney = () =>
  Promise.all([useEarningsStore, useLedgerStore, useWithdrawalsStore].map((store) => store.refresh()));

const ALREADY_MADE = 'Your earlier amount went through after all. Close this to see it in Withdrawals.';

export const withdraw = async (amount, actionId) => {
  const sending = askServer((api) => api.earnings.withdraw(amount, actionId));
  // Even a request that got no answer may have gone through.
  await sending.catch((problem) => {
    refreshMoney();
    throw problem.code === 'action_reused' ? new Error(ALREADY_MADE) : problem;
  });
  await refreshMoney();
};

export const connectBankAccount = async () => {
  const { url } = await askServer((api) => api.earnings.startBankOnboarding(BROWSER_KIND));
  await visitBankPage(url);
  await useProfileStore.refresh();
};
