import { useEffect } from 'react';
import { refreshMoney, useEarningsStore, useLedgerStore, useWithdrawalsStore } from '@stores/earnings';
import { useJobsStore } from '@stores/jobs';
import { useAreasStore, useDiscountsStore, useExtrasStore, usePackagesStore } from '@stores/offer';
import { useProfileStore, useReviewsStore } from '@stores/profile';
import { useBlockedDatesStore, useHoursStore } from '@stores/schedule';
import { onReconnect } from '@stores/session';
import { coalesced } from '@sync/inOrder';

const storesToCopy = () => [
  ...[useEarningsStore, useLedgerStore, useWithdrawalsStore, useHoursStore, useBlockedDatesStore],
  ...[usePackagesStore, useExtrasStore, useDiscountsStore, useAreasStore, useReviewsStore],
];

/** Fetches the other tabs' data unasked, so that it is there with no signal, and the money after each sync. */
export const useOfflineCopies = () =>
  useEffect(() => {
    const left = storesToCopy();
    // One at a time, so that they never crowd out the queue on a weak signal.
    const copyWhatIsLeft = coalesced(async () => {
      if (useProfileStore.getState().problem) await useProfileStore.refresh();
      while (left.length > 0) {
        await left[0].refresh();
        if (left[0].getState().problem) return;
        left.shift();
      }
    });
    copyWhatIsLeft();
    const stops = [
      onReconnect(copyWhatIsLeft),
      useJobsStore.subscribe(
        ({ appliedBatches }, before) => appliedBatches > before.appliedBatches && refreshMoney(),
      ),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);
