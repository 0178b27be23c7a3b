import { createOwnedListStore, createReplacedListStore } from '@stores/server';

export const useHoursStore = createReplacedListStore('availability');
export const useBlockedDatesStore = createOwnedListStore('blockedDates');
