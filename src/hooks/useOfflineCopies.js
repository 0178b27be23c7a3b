import { useEffect } from 'react';
import { refreshMoney } from '@stores/earnings';
import { useJobsStore } from '@stores/jobs';
import { useAreasStore, useDiscountsStore, useExtrasStore, usePackagesStore } from '@stores/offer';
import { useReviewsStore } from '@stores/profile';
import { useBlockedDatesStore, useHoursStore } from '@stores/schedule';

const refreshTheRest = () =>
  [
    usePackagesStore,
    useExtrasStore,
    useDiscountsStore,
    useAreasStore,
    useHoursStore,
    useBlockedDatesStore,
    useReviewsStore,
  ].forEach((store) => store.refresh());

/** Fetches the other tabs' data unasked, so that it is there with no signal, and the money after each sync. */
export const useOfflineCopies = () =>
  useEffect(() => {
    refreshMoney();
    refreshTheRest();
    return useJobsStore.subscribe(
      ({ appliedBatches }, before) => appliedBatches > before.appliedBatches && refreshMoney(),
    );
  }, []);
