export { default as OfferList } from './OfferList';
export { default as PlaceSearch } from './PlaceSearch';
export { default as ProfileFields } from './ProfileFields';
export { default as ProfileHero } from './ProfileHero';
export { default as SignOutButton } from './SignOutButton';
export { OFFER_KINDS } from './offerKinds';
