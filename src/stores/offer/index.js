import { askServer } from '@stores/phone';
import { createOwnedListStore, createReplacedListStore } from '@stores/server';

export const usePackagesStore = createOwnedListStore('packages');
export const useExtrasStore = createOwnedListStore('extras');
export const useAreasStore = createOwnedListStore('areas');
export const useDiscountsStore = createReplacedListStore('discounts');

export const searchPlaces = (typed) => askServer((api) => api.places.search(typed));
