export { default as AreaEditorScreen } from './AreaEditorScreen';
export { default as DiscountsScreen } from './DiscountsScreen';
export { default as ExtraEditorScreen } from './ExtraEditorScreen';
export { default as MyProfileScreen } from './MyProfileScreen';
export { default as OfferListScreen } from './OfferListScreen';
export { default as PackageEditorScreen } from './PackageEditorScreen';
export { default as ProfileEditorScreen } from './ProfileEditorScreen';
export { default as ReviewsScreen } from './ReviewsScreen';
