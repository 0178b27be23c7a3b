export * from './createPagedStore';
export * from './createServerStore';
