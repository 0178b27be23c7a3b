export { default as JobScreen } from './JobScreen';
export { default as JobsScreen } from './JobsScreen';
