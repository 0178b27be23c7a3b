export * from './useSessionStore';
