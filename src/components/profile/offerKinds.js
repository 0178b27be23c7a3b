import { moneyText } from '#rules/money.js';
import { useAreasStore, useExtrasStore, usePackagesStore } from '@stores/offer';

const PRICE_WORDS = {
  baseFee: 'base',
  perBedroom: 'a bedroom',
  perBathroom: 'a bathroom',
  perKitchen: 'a kitchen',
};

const offered = ({ active }, prices) => (active ? prices : `Not on offer · ${prices}`);

const packagePrices = (record, currency) =>
  Object.entries(PRICE_WORDS)
    .filter(([field]) => record[field] > 0)
    .map(([field, words]) => `${moneyText(record[field], currency)} ${words}`)
    .join(' · ');

/** The three lists that a cleaner builds an offer from, and the screen that edits a record of each. */
export const OFFER_KINDS = {
  packages: {
    store: usePackagesStore,
    title: 'Packages',
    noun: 'package',
    icon: 'cleaning-services',
    editor: 'PackageEditor',
    hint: 'A package is one kind of clean, at prices that you set.',
    describe: (record, currency) => ({
      title: record.name,
      detail: offered(record, packagePrices(record, currency)),
    }),
  },
  extras: {
    store: useExtrasStore,
    title: 'Extras',
    noun: 'extra',
    icon: 'add-circle-outline',
    editor: 'ExtraEditor',
    hint: 'Customers can add an extra, such as the fridge or a linen change, to any package.',
    describe: (record, currency) => ({
      title: record.name,
      detail: offered(record, moneyText(record.price, currency)),
    }),
  },
  areas: {
    store: useAreasStore,
    title: 'Service areas',
    noun: 'area',
    icon: 'place',
    editor: 'AreaEditor',
    hint: 'Only customers inside one of your areas can send you a request.',
    describe: (record) => ({ title: record.label, detail: `Within ${record.radiusKm} km` }),
  },
};
