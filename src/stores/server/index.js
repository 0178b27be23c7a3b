export * from './createListStores';
export * from './createPagedStore';
export * from './createServerStore';
