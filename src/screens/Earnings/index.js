export { default as EarningsScreen } from './EarningsScreen';
